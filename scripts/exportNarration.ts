import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { narrationLines } from '../src/voice/narrationScript';
import { formatNarrationCsv } from './assets/audio/narrationCsv';
import { buildDirectory } from './paths';

const outputPath = path.join(buildDirectory, 'narration.csv');
mkdirSync(buildDirectory, { recursive: true });
writeFileSync(outputPath, formatNarrationCsv(narrationLines));
console.log(outputPath);
