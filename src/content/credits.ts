import { soundCredits } from './generated/soundCredits';

export interface MediaCredit {
  /** The name of the work, or the id of a sound. */
  title: string;
  author: string;
  license: string;
  licenseUrl: string | null;
  /** The project's address, or the package that the work was taken from. */
  source: string;
}

export type MediaCategory = 'pictures' | 'icons' | 'font' | 'voices' | 'sounds';

/** The third-party media in the app. `npm run assets` generates CREDITS.md from this. */
export const mediaCredits: Record<MediaCategory, MediaCredit[]> = {
  pictures: [
    {
      title: 'Noto Emoji',
      author: 'Google Inc.',
      license: 'Apache 2.0',
      licenseUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
      source: 'https://github.com/googlefonts/noto-emoji',
    },
  ],
  icons: [
    {
      title: 'Phosphor',
      author: 'Phosphor Icons',
      license: 'MIT',
      licenseUrl: 'https://github.com/phosphor-icons/core/blob/main/LICENSE',
      source: 'https://github.com/phosphor-icons/core',
    },
  ],
  font: [
    {
      title: 'Nunito',
      author: 'The Nunito Project Authors',
      license: 'SIL Open Font License 1.1',
      licenseUrl: 'https://scripts.sil.org/OFL',
      source: 'https://github.com/googlefonts/nunito',
    },
  ],
  voices: [
    {
      title: 'CMU ARCTIC SLT',
      author:
        'Carnegie Mellon University, Nagoya Institute of Technology, Tokyo Institute of Technology, Alan W Black, Kevin Lenzo',
      license: 'EST-2003, EST-2000, BSD 3-Clause',
      licenseUrl: null,
      source: 'Debian festvox-us-slt-hts 0.2010.10.25-4',
    },
    {
      title: 'MSU RU NSH',
      author: 'Nickolay V. Shmyrev',
      license: 'BSD-like',
      licenseUrl: null,
      source: 'Debian festvox-ru 0.5+dfsg-6',
    },
  ],
  sounds: soundCredits,
};
