import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type EffectCallback } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** The state is `unknown` until the first change on some launches, which counts as foreground. */
export function isForegroundState(appState: AppStateStatus): boolean {
  return appState !== 'background' && appState !== 'inactive';
}

/**
 * Runs the memoized `effect` while the screen is on top of the stack and the app is in the
 * foreground, and its clean-up otherwise. Unlike `useIsScreenActive`, it causes no render.
 */
export function useActiveEffect(effect: EffectCallback, isEnabled: boolean = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      let run: { cleanUp: ReturnType<EffectCallback> } | null = null;

      function stopEffect(): void {
        run?.cleanUp?.();
        run = null;
      }

      function applyAppState(appState: AppStateStatus): void {
        if (isForegroundState(appState)) {
          run ??= { cleanUp: effect() };
        } else {
          stopEffect();
        }
      }

      applyAppState(AppState.currentState);
      const subscription = AppState.addEventListener('change', applyAppState);
      return () => {
        subscription.remove();
        stopEffect();
      };
    }, [effect, isEnabled]),
  );
}
