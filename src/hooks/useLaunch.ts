import { useCallback, useEffect, useState } from 'react';
import type { AppServices } from '../services/appServices';
import { loadAppRuntime, type AppRuntime } from '../state/appRuntime';

type Launch =
  { status: 'loading' } | { status: 'unreadable' } | { status: 'ready'; runtime: AppRuntime };

/** Loads the stored records, and hides the splash once there is a screen to show. */
export function useLaunch(services: AppServices): { launch: Launch; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isLatestAttempt = true;
    loadAppRuntime(services).then(
      runtime => isLatestAttempt && setLaunch({ status: 'ready', runtime }),
      () => isLatestAttempt && setLaunch({ status: 'unreadable' }),
    );
    return () => {
      isLatestAttempt = false;
    };
  }, [services, attemptCount]);

  const hasScreen = launch.status !== 'loading';
  useEffect(() => {
    if (hasScreen) {
      services.splash.hideSplash();
    }
  }, [hasScreen, services]);

  const retryLaunch = useCallback(() => {
    setLaunch({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }, []);

  return { launch, retryLaunch };
}
