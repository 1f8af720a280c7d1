import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { isForegroundState } from './useActiveEffect';
import { useAppStateListener } from './useAppStateListener';

/** Returns whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateListener(setAppState);
  return isFocused && isForegroundState(appState);
}
