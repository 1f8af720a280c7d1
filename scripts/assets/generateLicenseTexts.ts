import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { assetsDirectory } from '../paths';
import { writeGeneratedModule } from './generatedModule';

const licensesDirectory = path.join(assetsDirectory, 'licenses');

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

/** Bundles the license notices, which must accompany every copy of the media. */
export async function generateLicenseTexts(): Promise<void> {
  const fileNames = (await readdir(licensesDirectory)).filter(name => name.endsWith('.txt')).sort();
  const entries = await Promise.all(
    fileNames.map(async fileName => ({
      name: path.basename(fileName, '.txt'),
      text: unwrapParagraphs(await readFile(path.join(licensesDirectory, fileName), 'utf8')),
    })),
  );
  await writeGeneratedModule('licenseTexts.ts', [
    `export const licenseTexts = ${JSON.stringify(entries, null, 2)};`,
  ]);
}
