/** Builds and verifies the release JavaScript bundle of each platform. Needs no native SDK. */
import { buildReleaseBundle } from './bundle/buildReleaseBundle';
import type { ReleaseBundle } from './bundle/buildReleaseBundle';
import { findBundleProblems } from './bundle/findBundleProblems';
import { formatMegabytes, getTotalBytes, inspectBundle } from './bundle/inspectBundle';
import { runCommand } from './runCommand';

function verifyReleaseBundle(platform: ReleaseBundle['platform']): void {
  const report = inspectBundle(buildReleaseBundle(platform));
  console.log(
    `${platform}: ${formatMegabytes(getTotalBytes(report))} =`,
    `bytecode ${formatMegabytes(report.bytecodeBytes)} +`,
    `assets ${formatMegabytes(report.assetBytes)} +`,
    `fonts ${formatMegabytes(report.fontBytes)}`,
  );
  for (const problem of findBundleProblems(report)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

runCommand(async () => {
  verifyReleaseBundle('android');
  verifyReleaseBundle('ios');
});
