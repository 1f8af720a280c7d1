import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { projectDirectory } from '../../scripts/paths';

export function getProjectPath(...segments) {
  return path.join(projectDirectory, ...segments);
}

export function readText(...segments) {
  return readFileSync(getProjectPath(...segments), 'utf8');
}

/** Throws on malformed XML. Attributes become plain properties. */
export function readXml(...segments) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(...segments), true);
}

export const fontFileNames = readdirSync(getProjectPath('assets/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);
