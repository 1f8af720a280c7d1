import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '../../App';
import type { Fixture } from '../../dev/recordBuilders';
import { createFakeDevice } from '../fakes/device.fake';
import { fakeViews } from '../fakes/views.fake';

/* Importing this module gives a test file fake timers, and fails a test that logs an error. */

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
/** React commits at the end of an `act`, so timers that effects start are this late at most. */
const TIME_STEP_MS = 100;

const appStateListeners = new Set();
const backListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 15, 10, 0),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  jest.spyOn(console, 'error').mockClear().mockImplementation();
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
});

afterEach(() => {
  jest.clearAllTimers();
  const loggedMessages = [...console.error.mock.calls, ...console.warn.mock.calls];
  if (loggedMessages.length > 0) {
    throw new Error(`The app logged: ${loggedMessages.join('\n')}`);
  }
});

export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(TIME_STEP_MS, remainingMs);
    await act(async () => jest.advanceTimersByTime(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function startApp(device, views = fakeViews) {
  AppState.currentState = 'active';
  render(<App services={device} views={views} />);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: PHONE_METRICS,
  });
  await advanceTime(0);
  return device;
}

/** Starts the app on a new device that holds `fixture`, and returns the device. */
export function launchApp(fixture: Fixture = {}) {
  return startApp(createFakeDevice(fixture));
}

/** Kills the app, which gets no chance to save, and starts it again on `device`. */
export async function restartApp(device) {
  const savedEntries = [...device.storage.entries];
  screen.unmount();
  await advanceTime(TIME_STEP_MS);
  // Clearing the timers also resets the clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  device.audioPlayer.reset();
  device.audioRecorder.reset();
  device.storage.entries.clear();
  savedEntries.forEach(([key, value]) => device.storage.entries.set(key, value));
  await startApp(device);
}

export async function setAppState(appState: 'active' | 'inactive' | 'background') {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach(listener => listener(appState)));
}

/** Sends the app to the background, where no timer runs, and resumes it `durationMs` later. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some(listener => listener()));
}
