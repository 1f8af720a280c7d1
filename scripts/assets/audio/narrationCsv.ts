import { stringify } from 'csv-stringify/sync';
import { LANGUAGES, type Localized } from '../../../src/config/languages';

/** Returns the recording script for a voice actor: one row per language and line. */
export function formatNarrationCsv(lines: readonly { clipId: string; text: Localized }[]): string {
  const rows = LANGUAGES.flatMap(language =>
    lines.map(({ clipId, text }) => ({
      Language: language,
      'File name': `${language}/${clipId}.wav`,
      Text: text[language],
    })),
  );
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return stringify(rows, { bom: true, header: true, quoted: true, record_delimiter: 'windows' });
}
