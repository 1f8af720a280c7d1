import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { getSection, getSectionCards } from '../../../content/lookup';
import { findRecording } from '../../../domain/recordings';
import { useContentText } from '../../../hooks/useContentText';
import { useRecords } from '../../../hooks/useRecords';
import { MutedText } from '../../common/ThemedText';

export const SECTION_HEADING_HEIGHT = 42;

interface SectionHeadingProps {
  sectionId: string;
}

function SectionHeadingView({ sectionId }: SectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const title = useContentText()(getSection(sectionId).title);
  const cards = getSectionCards(sectionId);
  const recordedCount = useRecords(
    ({ recordings }) => cards.filter(card => findRecording(recordings, card.wordId)).length,
  );
  return (
    <View style={styles.heading}>
      <MutedText role="heading" weight="extraBold">
        {title}
      </MutedText>
      <MutedText weight="extraBold">
        {t('common.fraction', { part: recordedCount, total: cards.length })}
      </MutedText>
    </View>
  );
}

/** A section's title, and how many of its cards have a recording. */
export const SectionHeading = memo(SectionHeadingView);

const styles = StyleSheet.create({
  heading: {
    height: SECTION_HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.tiny,
    paddingBottom: spacing.small,
  },
});
