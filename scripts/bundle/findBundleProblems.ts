import { formatMegabytes, getTotalBytes } from './inspectBundle';
import type { BundleReport } from './inspectBundle';

const MAX_TOTAL_BYTES = 22_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|scripts|node_modules\/react-native-web)\//;

/** Returns one message for each reason that the bundle must not be released. */
export function findBundleProblems(report: BundleReport): string[] {
  const problems = [
    ...report.missingMediaPaths.map(mediaPath => `Missing media file "${mediaPath}"`),
    ...report.modulePaths
      .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `Bundled development module "${modulePath}"`),
  ];
  const totalBytes = getTotalBytes(report);
  if (totalBytes > MAX_TOTAL_BYTES) {
    problems.push(
      `Size ${formatMegabytes(totalBytes)} exceeds ${formatMegabytes(MAX_TOTAL_BYTES)}`,
    );
  }
  return problems;
}
