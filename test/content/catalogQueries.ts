import { cards } from '../../src/content/catalog';

export const questionCards = cards.filter(card => card.mode !== 'listen');

export const mathCards = cards.filter(card => card.mode === 'math');

export function getTaskCards(task) {
  return cards.filter(card => card.mode === 'choose' && card.task === task);
}

/** The cards whose options are word ids. */
export const pictureOptionCards = cards.filter(
  card => card.mode === 'soundQuiz' || (card.mode === 'choose' && card.task !== 'firstLetter'),
);

export function getIds(items) {
  return items.map(item => item.id);
}

export function getDistractorIds(card) {
  return card.options.filter(optionId => optionId !== card.correctOptionId);
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
