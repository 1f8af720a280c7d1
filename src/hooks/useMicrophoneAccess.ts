import { useCallback, useEffect, useRef, useState } from 'react';
import type { MicrophoneStatus } from '../services/audio';
import { ignoreRejection } from '../services/ignoreRejection';
import { useAppRuntime } from '../state/appRuntimeContext';
import { useAppStateListener } from './useAppStateListener';

interface MicrophoneAccess {
  /** Null until the first check resolves. */
  status: MicrophoneStatus | null;
  /** Takes the next step towards access: the system dialog, system settings or another check. */
  resolveAccess: () => void;
}

/** Asks for the microphone once on mount if it can be asked for, and checks again on every resume. */
export function useMicrophoneAccess(): MicrophoneAccess {
  const { services, parentSession } = useAppRuntime();
  const permission = services.microphonePermission;
  const [status, setStatus] = useState<MicrophoneStatus | null>(null);
  const isRequesting = useRef(false);

  const requestAccess = useCallback(async () => {
    if (isRequesting.current) {
      return;
    }
    isRequesting.current = true;
    try {
      const currentStatus = await permission.checkStatus();
      setStatus(currentStatus);
      if (currentStatus === 'requestable') {
        setStatus(await parentSession.extendTimeoutDuring(() => permission.requestAccess()));
      }
    } catch {
      setStatus('unavailable');
    }
    isRequesting.current = false;
  }, [permission, parentSession]);

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  useAppStateListener(async appState => {
    if (appState !== 'active' || isRequesting.current) {
      return;
    }
    const currentStatus = await permission
      .checkStatus()
      .catch((): MicrophoneStatus => 'unavailable');
    // Android reports a refused permission as requestable, which must not hide the refusal.
    if (currentStatus !== 'requestable' || status !== 'denied') {
      setStatus(currentStatus);
    }
  });

  function openSystemSettings(): void {
    // After a rejection the explanation, which names system settings, stays on screen.
    ignoreRejection(permission.openSystemSettings());
  }

  return { status, resolveAccess: status === 'denied' ? openSystemSettings : requestAccess };
}
