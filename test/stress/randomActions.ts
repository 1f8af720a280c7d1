import { act, screen } from '@testing-library/react-native';
import { sample } from 'es-toolkit/array';
import { BILLING_BEHAVIORS } from '../../dev/billing.fake';
import { TEST_OFFER_CODES } from '../../dev/offerCodes';
import { advanceTime, pressAndroidBack, restartApp, suspendApp } from '../helpers/appHarness';
import {
  getCurrentCard,
  getGateProduct,
  recordTake,
  pressById,
  pressCorrectOption,
  pressElement,
  pressRepeatedly,
  submitGateAnswer,
  swipeToPage,
  typeText,
} from '../helpers/userActions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns true with the probability `probability`. */
function getRandomBoolean(probability) {
  return Math.random() < probability;
}

async function tapRandomControl({ model }) {
  const control = sample(screen.queryAllByRole(/button|radio|switch/));
  if (control === undefined) {
    // A celebration covers every control.
    return;
  }
  const { testID } = control.props;
  model.isResetPending ||= testID === 'confirm' && model.screenName === 'Settings';
  model.isDeletePending ||= testID === 'confirm' && model.screenName === 'VoiceRecorder';
  model.hasPassedGate ||=
    testID === 'gate-submit' &&
    screen.queryByLabelText(new RegExp(`: ${getGateProduct()}$`)) !== null;
  model.hasRedeemedValidCode ||=
    testID === 'redeem' && screen.queryByDisplayValue(TEST_OFFER_CODES[0]) !== null;
  await pressElement(control);
}

/** The purposeful action of each screen, which random taps alone would rarely complete. */
const MAIN_ACTIONS = {
  Home: () =>
    pressElement(sample(screen.getAllByTestId(getRandomBoolean(0.3) ? 'open-settings' : /^band-/))),
  async CardPlay() {
    const card = getCurrentCard();
    if (card) {
      await (card.mode === 'listen' ? pressById('listen-picture') : pressCorrectOption());
    }
    await advanceTime(2500);
  },
  async Gate({ model }) {
    if (screen.queryByTestId('gate-question')) {
      await pressRepeatedly('gate-erase', 3);
      model.hasPassedGate = true;
      await submitGateAnswer(getGateProduct());
    }
  },
  Settings: () => pressElement(sample(screen.getAllByTestId(/^open-/))),
  async VoiceRecorder() {
    if (!screen.queryByTestId(/^(record|confirm)$/)) {
      await pressElement(sample(screen.getAllByTestId(/^recording-/)));
    }
    if (screen.queryByTestId('record')) {
      await recordTake(sample([100, 700]));
    }
  },
  async Purchase() {
    if (getRandomBoolean(0.9)) {
      await pressElement(sample(screen.getAllByTestId(/^(buy|restore|continue)$/)));
      return;
    }
    await typeText('offer-code', TEST_OFFER_CODES[0]);
  },
};

async function swipeRandomly() {
  const pager = screen.queryByTestId('pager');
  const pageIndex = pager && pager.props.pageIndex + sample([-1, 1, 1, 1]);
  if (pager && pageIndex in pager.props.children) {
    await swipeToPage(pageIndex);
  }
}

async function suspendRandomly({ model }) {
  const durationMs = sample([1000, 31 * MINUTE_MS, DAY_MS]);
  model.hasPassedGate &&= durationMs < MINUTE_MS;
  await suspendApp(durationMs);
}

async function restartWithRandomReadFailure({ model, device }) {
  Object.assign(model, { isResetPending: false, isDeletePending: false });
  const { latencyMs } = device.storage;
  device.storage.latencyMs = 0;
  if (getRandomBoolean(0.3)) {
    device.storage.unreadableKeys.add(sample(['progress', 'entitlement', 'recordings']));
  }
  await restartApp(device);
  if (device.storage.unreadableKeys.size > 0) {
    device.storage.unreadableKeys.clear();
    await pressById('retry');
  }
  device.storage.latencyMs = latencyMs;
}

function injectFaults({ device }) {
  Object.assign(device.storage, {
    isWritable: getRandomBoolean(0.7),
    latencyMs: sample([0, 0, 300]),
  });
  Object.assign(device.audioPlayer, {
    canPlay: getRandomBoolean(0.8),
    latencyMs: sample([0, 0, 250]),
    endEventCount: sample([0, 1, 1, 2]),
  });
  Object.assign(device.audioRecorder, {
    canStart: getRandomBoolean(0.8),
    canStop: getRandomBoolean(0.8),
  });
  Object.assign(device.billing, {
    behavior: sample(BILLING_BEHAVIORS),
    canAcknowledge: getRandomBoolean(0.5),
  });
  device.recordingFiles.canDelete = getRandomBoolean(0.8);
  device.network.isOffline.mockResolvedValue(getRandomBoolean(0.2));
}

async function completePaymentRandomly({ device }) {
  if (getRandomBoolean(0.1)) {
    await act(async () => device.billing.completePayment({ emitsEvent: getRandomBoolean(0.5) }));
  }
}

const ACTIONS = [
  { name: 'tap', weight: 30, run: tapRandomControl },
  {
    name: 'main action',
    weight: 32,
    run: context => MAIN_ACTIONS[context.model.screenName]?.(context),
  },
  { name: 'swipe', weight: 14, run: swipeRandomly },
  { name: 'wait', weight: 8, run: () => advanceTime(sample([100, 500, 2000, 11_000])) },
  { name: 'back', weight: 4, run: pressAndroidBack },
  { name: 'inject faults', weight: 5, run: injectFaults },
  { name: 'suspend', weight: 3, run: suspendRandomly },
  { name: 'restart', weight: 1, run: restartWithRandomReadFailure },
  {
    name: 'move clock',
    weight: 2,
    run: () => jest.setSystemTime(Date.now() + sample([-DAY_MS, -MINUTE_MS, DAY_MS])),
  },
  { name: 'pay', weight: 1, run: completePaymentRandomly },
].flatMap(action => Array(action.weight).fill(action));

export function pickRandomAction() {
  return sample(ACTIONS);
}
