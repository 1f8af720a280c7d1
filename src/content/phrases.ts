import { createSpokenLine } from './builders/spokenLines';
import type { SpokenLine } from './types';

/** The narrator's lines that belong to no single card. */
export const phrases = {
  tapPicture: createSpokenLine('phrase_tap_picture', {
    en: 'Tap the picture!',
    ru: 'Нажми́ на карти́нку!',
  }),
  tryAgain: createSpokenLine('phrase_try_again', { en: 'Try again!', ru: 'Попро́буй ещё раз!' }),
  newSticker: createSpokenLine('phrase_new_sticker', {
    en: 'A new sticker!',
    ru: 'Но́вая накле́йка!',
  }),
  locked: createSpokenLine('phrase_locked', {
    en: 'These cards are locked. Ask a grown-up.',
    ru: 'Э́ти ка́рточки закры́ты. Позови́ взро́слого.',
  }),
  breakTime: createSpokenLine('phrase_break_time', {
    en: 'Time for a break! See you tomorrow!',
    ru: 'Пора́ отдохну́ть! До за́втра!',
  }),
  sectionComplete: createSpokenLine('phrase_section_complete', {
    en: 'Hooray! You finished them all!',
    ru: 'Ура́! У тебя́ всё получи́лось!',
  }),
  albumTitle: createSpokenLine('phrase_album_title', { en: 'My stickers', ru: 'Мои́ накле́йки' }),
  albumEmpty: createSpokenLine('phrase_album_empty', {
    en: 'Play to get stickers!',
    ru: 'Игра́й и собира́й накле́йки!',
  }),
  albumComplete: createSpokenLine('phrase_album_complete', {
    en: 'You have all the stickers!',
    ru: 'Все накле́йки со́браны!',
  }),
} satisfies Record<string, SpokenLine>;

/** Each line has at most three syllables, so that it lasts under 0.9 s. */
export const praiseLines: SpokenLine[] = [
  createSpokenLine('phrase_praise_well_done', { en: 'Well done!', ru: 'Молоде́ц!' }),
  createSpokenLine('phrase_praise_good_job', { en: 'Good job!', ru: 'Отли́чно!' }),
  createSpokenLine('phrase_praise_correct', { en: 'Correct!', ru: 'Ве́рно!' }),
  createSpokenLine('phrase_praise_hooray', { en: 'Hooray!', ru: 'Ура́!' }),
  createSpokenLine('phrase_praise_super', { en: 'Super!', ru: 'Здо́рово!' }),
  createSpokenLine('phrase_praise_you_got_it', { en: 'You got it!', ru: 'Пра́вильно!' }),
  createSpokenLine('phrase_praise_great', { en: 'Great!', ru: 'У́мница!' }),
];
