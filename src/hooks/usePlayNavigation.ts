import { useNavigation } from '@react-navigation/native';
import type { PlayPosition } from '../config/playPosition';
import type { AppNavigation } from '../config/routes';
import { getSection } from '../content/lookup';
import type { PlayDestination } from '../domain/cardAccess';
import { countCompletedCards } from '../domain/progress';
import { useAppRuntime } from '../state/appRuntimeContext';

/**
 * Returns a function that replaces Card play, Locked or Break with `destination`. At most one of
 * the three is on the stack, so the back button cannot return to a blocked card.
 */
export function usePlayNavigation(): (
  destination: PlayDestination,
  position: PlayPosition,
) => void {
  const navigation = useNavigation<AppNavigation>();
  const { recordStore } = useAppRuntime();

  return (destination, position) => {
    if (!navigation.isFocused()) {
      return;
    }
    if (destination !== 'SectionList') {
      navigation.replace(destination, position);
      return;
    }
    const { bandId, cardIds } = getSection(position.sectionId);
    const isComplete =
      countCompletedCards(recordStore.getState().progress, cardIds) === cardIds.length;
    navigation.popTo('SectionList', { bandId, isCelebrating: isComplete });
  };
}
