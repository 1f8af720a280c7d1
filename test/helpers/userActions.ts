import { fireEvent, screen } from '@testing-library/react-native';
import { getCard, getSection } from '../../src/content/lookup';
import { advanceTime } from './appHarness';

const WAIT_TIMEOUT_MS = 30_000;
const WAIT_STEP_MS = 500;

export async function pressElement(element) {
  fireEvent(element, 'pressIn');
  fireEvent(element, 'pressOut');
  fireEvent.press(element);
  await advanceTime(0);
}

export function pressById(testId: string) {
  return pressElement(screen.getByTestId(testId));
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function pressRepeatedly(testId: string, pressCount: number) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await pressById(testId);
  }
}

export async function swipeToPage(pageIndex: number) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', pageIndex);
  await advanceTime(0);
}

export async function typeText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(0);
}

export async function waitUntil(isConditionMet: () => boolean) {
  for (let elapsedMs = 0; !isConditionMet(); elapsedMs += WAIT_STEP_MS) {
    if (elapsedMs >= WAIT_TIMEOUT_MS) {
      throw new Error(`Condition not met within ${WAIT_TIMEOUT_MS} ms: ${isConditionMet}`);
    }
    await advanceTime(WAIT_STEP_MS);
  }
}

/** Opens `sectionId` from Home. */
export async function openSection(sectionId: string) {
  await pressById(`band-${getSection(sectionId).bandId}`);
  await pressById(`section-${sectionId}`);
}

/** Returns the card on screen, or null. */
export function getCurrentCard() {
  const element = screen.queryByTestId(/^card-/);
  return element && getCard(element.props.testID.replace('card-', ''));
}

export function getWrongOptionIds() {
  const card = getCurrentCard();
  return card.options.filter(optionId => optionId !== card.correctOptionId);
}

export function pressCorrectOption() {
  return pressById(`option-${getCurrentCard().correctOptionId}`);
}

export function pressWrongOption() {
  return pressById(`option-${getWrongOptionIds()[0]}`);
}

export async function submitGateAnswer(answer: number) {
  for (const digit of String(answer)) {
    await pressById(`gate-key-${digit}`);
  }
  await pressById('gate-submit');
}

export function getGateProduct() {
  const [a, b] = screen.getByTestId('gate-question').props.children.match(/\d+/g);
  return a * b;
}

export function passGate() {
  return submitGateAnswer(getGateProduct());
}

export async function openSettings() {
  await pressById('open-settings');
  await passGate();
}

export async function openPurchase() {
  await openSettings();
  await pressById('open-full-version');
}

export async function openRecorder() {
  await openSettings();
  await pressById('open-recorder');
}

export async function recordTake(durationMs: number) {
  fireEvent(screen.getByTestId('record'), 'pressIn');
  await advanceTime(0);
  await advanceTime(durationMs);
  fireEvent(screen.getByTestId('record'), 'pressOut');
  await advanceTime(0);
}
