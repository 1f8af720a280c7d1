import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { sourceDirectory } from '../../paths';
import type { SoundEdit } from './rendering/mastering';

const soundsDirectory = path.join(sourceDirectory, 'sounds');
const soundTablePath = path.join(soundsDirectory, 'sounds.csv');

const LICENSE_URLS: Record<string, string | null> = {
  'BSD 2-Clause': 'https://opensource.org/license/bsd-2-clause',
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY-SA 2.0': 'https://creativecommons.org/licenses/by-sa/2.0/',
  'CC BY-SA 3.0': 'https://creativecommons.org/licenses/by-sa/3.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  MIT: 'https://opensource.org/license/mit',
  'Public domain': null,
};

const textSchema = v.pipe(v.string(), v.nonEmpty());
const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const rowSchema = v.pipe(
  v.object({
    sound_id: v.pipe(v.string(), v.regex(/^[a-z0-9_]+$/)),
    start_ms: integerSchema,
    end_ms: integerSchema,
    play_count: v.pipe(integerSchema, v.minValue(1)),
    gap_ms: integerSchema,
    license: v.picklist(Object.keys(LICENSE_URLS)),
    author: textSchema,
    debian_package: textSchema,
    path_in_package: textSchema,
  }),
  v.check(row => row.start_ms < row.end_ms, 'start_ms must be less than end_ms'),
);

export interface Sound {
  soundId: string;
  flacPath: string;
  edit: SoundEdit;
  author: string;
  license: string;
  licenseUrl: string | null;
  debianPackage: string;
}

function parseRow(record: Record<string, string>): Sound {
  const result = v.safeParse(rowSchema, record);
  if (!result.success) {
    throw new Error(
      `Invalid row for sound_id "${record.sound_id}" in ${soundTablePath}:\n${v.summarize(result.issues)}`,
    );
  }
  const row = result.output;
  return {
    soundId: row.sound_id,
    flacPath: path.join(soundsDirectory, `${row.sound_id}.flac`),
    edit: {
      startMs: row.start_ms,
      endMs: row.end_ms,
      playCount: row.play_count,
      gapMs: row.gap_ms,
    },
    author: row.author,
    license: row.license,
    licenseUrl: LICENSE_URLS[row.license] ?? null,
    debianPackage: row.debian_package,
  };
}

/** Returns the table row of each id in `soundIds`. Throws if one is missing or invalid. */
export async function readSounds(soundIds: string[]): Promise<Sound[]> {
  const records = parse<Record<string, string>>(await readFile(soundTablePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  return soundIds.map(soundId => {
    const record = records.find(({ sound_id }) => sound_id === soundId);
    if (record === undefined) {
      throw new Error(`No row for sound_id "${soundId}" in ${soundTablePath}`);
    }
    return parseRow(record);
  });
}
