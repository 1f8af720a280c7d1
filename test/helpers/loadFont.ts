import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';

export function loadFont(fontName: string) {
  return parse(Uint8Array.from(readFileSync(`assets/fonts/${fontName}.ttf`)).buffer);
}
