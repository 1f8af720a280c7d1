import { range } from 'es-toolkit/math';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'opentype.js';
import { fonts } from '../../src/config/theme';
import { assetsDirectory } from '../paths';
import { writeGeneratedModule } from './generatedModule';

/** Printable ASCII and the Russian alphabet. */
const CHARACTERS = `${String.fromCodePoint(...range(0x20, 0x7f), ...range(0x410, 0x450))}Ёё`;

/** Writes the advance widths of the heaviest font, in em and rounded up, for fitting text. */
export async function generateGlyphWidths(): Promise<void> {
  const fontBytes = await readFile(path.join(assetsDirectory, 'fonts', `${fonts.black}.ttf`));
  const font = parse(Uint8Array.from(fontBytes).buffer);
  await writeGeneratedModule('glyphWidths.ts', [
    'export const glyphWidthsEm: Partial<Record<string, number>> = {',
    ...Array.from(CHARACTERS, character => {
      const widthEm = (font.charToGlyph(character).advanceWidth ?? 0) / font.unitsPerEm;
      return `  ${JSON.stringify(character)}: ${Math.ceil(widthEm * 100) / 100},`;
    }),
    '};',
  ]);
}
