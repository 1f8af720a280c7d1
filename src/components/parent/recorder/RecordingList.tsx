import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../config/theme';
import type { Card } from '../../../content/types';
import { EmptyState } from '../EmptyState';
import { parentStyles } from '../parentStyles';
import { RECORDING_ROW_HEIGHT, RecordingRow } from './RecordingRow';
import { SECTION_HEADING_HEIGHT, SectionHeading } from './SectionHeading';

const ROWS_PER_SCREEN = 10;
const ROWS_ABOVE_KEYBOARD = 4;

/** A card's row. The first item of a section also holds the section's heading. */
interface ListItem {
  card: Card;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  offset: number;
  length: number;
}

interface RecordingListProps {
  /** In catalog order. */
  cards: Card[];
  isFiltered: boolean;
  onSelect: (card: Card) => void;
}

function createListItems(cards: Card[]): ListItem[] {
  let nextOffset = 0;
  return cards.map((card, index) => {
    const isFirstInGroup = cards[index - 1]?.sectionId !== card.sectionId;
    const isLastInGroup = cards[index + 1]?.sectionId !== card.sectionId;
    const length = RECORDING_ROW_HEIGHT + (isFirstInGroup ? SECTION_HEADING_HEIGHT : 0);
    const offset = nextOffset;
    nextOffset += length;
    return { card, isFirstInGroup, isLastInGroup, offset, length };
  });
}

function RecordingListView({ cards, isFiltered, onSelect }: RecordingListProps): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => createListItems(cards), [cards]);

  return (
    <FlatList
      // Another result remounts the list: it starts at the top, and renders the visible rows first.
      key={cards.map(card => card.id).join()}
      initialNumToRender={isFiltered ? ROWS_ABOVE_KEYBOARD : ROWS_PER_SCREEN}
      data={items}
      keyExtractor={item => item.card.id}
      getItemLayout={(_data, index) => ({
        index,
        offset: items[index]?.offset ?? 0,
        length: items[index]?.length ?? 0,
      })}
      renderItem={({ item: { card, isFirstInGroup, isLastInGroup } }) => (
        <>
          {isFirstInGroup && <SectionHeading sectionId={card.sectionId} />}
          <RecordingRow
            card={card}
            isFirstInGroup={isFirstInGroup}
            isLastInGroup={isLastInGroup}
            onSelect={onSelect}
          />
        </>
      )}
      ListEmptyComponent={
        <EmptyState title={t('recorder.noResultTitle')} message={t('recorder.noResultMessage')} />
      }
      maxToRenderPerBatch={ROWS_ABOVE_KEYBOARD}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[parentStyles.column, styles.content]}
    />
  );
}

/** The virtualized list of cards, grouped by section. */
export const RecordingList = memo(RecordingListView);

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.screen },
});
