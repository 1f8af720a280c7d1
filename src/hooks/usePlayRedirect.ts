import { useEffect, useEffectEvent } from 'react';
import type { PlayPosition } from '../config/playPosition';
import { getPlayDestination, type PlayDestination } from '../domain/cardAccess';
import { useIsScreenActive } from './useIsScreenActive';
import { useLocalDate } from './useLocalDate';
import { usePlayNavigation } from './usePlayNavigation';
import { useRecords } from './useRecords';

/** Leaves `currentScreen` as soon as `position` leads elsewhere, unless `isSuspended`. */
export function usePlayRedirect(
  currentScreen: PlayDestination,
  position: PlayPosition,
  isSuspended: boolean = false,
): void {
  const openDestination = usePlayNavigation();
  const isActive = useIsScreenActive();
  const localDate = useLocalDate();
  const destination = useRecords(records => getPlayDestination(position, records, localDate));
  const mustRedirect = isActive && !isSuspended && destination !== currentScreen;

  const handleRedirect = useEffectEvent(() => openDestination(destination, position));
  useEffect(() => {
    if (mustRedirect) {
      handleRedirect();
    }
  }, [mustRedirect]);
}
