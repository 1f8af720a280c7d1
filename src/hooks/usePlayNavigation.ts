import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AppNavigation, PlayPosition } from '../config/routes';
import { getSection } from '../content/lookup';
import { getPlayDestination, type PlayDestination } from '../domain/cardAccess';
import { countCompletedCards } from '../domain/progress';
import { useAppRuntime } from '../state/appRuntime';
import { useIsScreenActive } from './useIsScreenActive';
import { useLocalDate } from './useLocalDate';
import { useRecords } from './useRecords';

/**
 * Returns a function that replaces Card play, Locked or Break with `destination`. At most one of
 * the three is on the stack, so the back button cannot return to a blocked card.
 */
export function usePlayNavigation(): (
  destination: PlayDestination,
  position: PlayPosition,
) => void {
  const navigation = useNavigation<AppNavigation>();
  const { records } = useAppRuntime();

  return (destination, position) => {
    if (!navigation.isFocused()) {
      return;
    }
    if (destination !== 'SectionList') {
      navigation.replace(destination, position);
      return;
    }
    const { bandId, cardIds } = getSection(position.sectionId);
    const isComplete = countCompletedCards(records.getState().progress, cardIds) === cardIds.length;
    navigation.popTo('SectionList', { bandId, isCelebrating: isComplete });
  };
}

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
