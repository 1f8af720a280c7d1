import { getNumberWordId, getWordAudio } from '../content/assetIds';
import { phrases } from '../content/phrases';
import type { Card, ListenCard, SpokenLine } from '../content/types';
import { findRecording } from '../domain/recordings';
import type { StoredRecords } from '../domain/records';
import { getNarrationClip, getRecordingClip, getSoundClip, type Clip } from './clips';

export type VoiceRecords = Pick<StoredRecords, 'settings' | 'recordings'>;

function findParentClip(wordId: string, { settings, recordings }: VoiceRecords): Clip | null {
  const recording = findRecording(recordings, wordId);
  return settings.useParentVoice && recording ? getRecordingClip(recording) : null;
}

function getNameClip(card: Card, records: VoiceRecords): Clip {
  const narratorClip = getNarrationClip(card.nameAudio, records.settings.language);
  const parentClip = findParentClip(card.wordId, records);
  return parentClip ? { ...parentClip, fallback: narratorClip } : narratorClip;
}

/** A sound quiz repeats its sound after every line that asks for an answer. */
function getQuizSoundClips(card: Card): Clip[] {
  return card.mode === 'soundQuiz' ? [getSoundClip(card.soundAsset)] : [];
}

export function getPromptSequence(card: Card, records: VoiceRecords): Clip[] {
  const isWhereIsCard = card.mode === 'choose' && card.task === 'find';
  const parentClip = isWhereIsCard ? findParentClip(card.wordId, records) : null;
  return [
    ...(parentClip ? [parentClip] : []),
    getNarrationClip(card.promptAudio, records.settings.language),
    ...getQuizSoundClips(card),
  ];
}

export function getListenSequence(card: ListenCard, records: VoiceRecords): Clip[] {
  return [getNameClip(card, records), getSoundClip(card.soundAsset)];
}

export function getPraiseSequence(card: Card, praise: SpokenLine, records: VoiceRecords): Clip[] {
  const lines = 'explanation' in card ? [card.explanation, praise] : [praise];
  return [
    getNameClip(card, records),
    ...lines.map(line => getNarrationClip(line.audio, records.settings.language)),
  ];
}

export function getTryAgainSequence(card: Card, records: VoiceRecords): Clip[] {
  return [
    getNarrationClip(phrases.tryAgain.audio, records.settings.language),
    ...getQuizSoundClips(card),
  ];
}

export function getCountSequence(count: number, records: VoiceRecords): Clip[] {
  return [getNarrationClip(getWordAudio(getNumberWordId(count)), records.settings.language)];
}
