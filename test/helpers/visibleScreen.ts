import { screen } from '@testing-library/react-native';

const CHILD_SCREEN_MARKERS = {
  Home: /^band-/,
  SectionList: /^section-/,
  CardPlay: /^(card-|sticker-reward$)/,
  Locked: /^open-purchase$/,
  Break: /^break-message$/,
  Album: /^next-page$/,
  Gate: /^gate-/,
};

const PARENT_SCREEN_MARKERS = {
  Settings: /^toggle-limit$/,
  Purchase: /^offer-code$/,
  VoiceRecorder: /^(search-cards|close-sheet)$/,
  Privacy: /^privacy-policy$/,
  ProgressReport: /^progress-report$/,
};

/** Returns the name of the screen on top, recognized by its testIDs. */
export function getVisibleScreen(): string {
  const testIds = screen.queryAllByTestId(/./).map(element => element.props.testID);
  const match = Object.entries({ ...PARENT_SCREEN_MARKERS, ...CHILD_SCREEN_MARKERS }).find(
    ([, marker]) => testIds.some(testId => marker.test(testId)),
  );
  if (match === undefined) {
    throw new Error(`No screen has the testIDs [${testIds}]`);
  }
  return match[0];
}

export function isParentScreen(screenName: string): boolean {
  return screenName in PARENT_SCREEN_MARKERS;
}
