import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import { getWord } from '../../../content/lookup';
import type { Card } from '../../../content/types';
import { findRecording } from '../../../domain/recordings';
import { useContentText } from '../../../hooks/useContentText';
import { useRecords } from '../../../hooks/useRecords';
import { Icon } from '../../common/Icon';
import { layoutStyles } from '../../common/layoutStyles';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { CardThumbnail } from '../CardThumbnail';
import { ParentPressable } from '../ParentPressable';
import { formatRecordingStatus } from './recordingStatus';

/** Fits both lines at the largest text scale. */
export const RECORDING_ROW_HEIGHT = 64;

interface RecordingRowProps {
  card: Card;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  onSelect: (card: Card) => void;
}

function RecordingRowView({
  card,
  isFirstInGroup,
  isLastInGroup,
  onSelect,
}: RecordingRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useContentText()(getWord(card.wordId).name);
  const recording = useRecords(records => findRecording(records.recordings, card.wordId));
  const status = formatRecordingStatus(t, recording);
  return (
    <ParentPressable
      label={`${name}. ${status}`}
      testID={`recording-${card.id}`}
      style={[
        layoutStyles.row,
        styles.row,
        isFirstInGroup && styles.firstRow,
        isLastInGroup && styles.lastRow,
      ]}
      onPress={() => onSelect(card)}
    >
      <CardThumbnail card={card} size={44} />
      <View style={layoutStyles.fill}>
        <ThemedText numberOfLines={1}>{name}</ThemedText>
        <MutedText numberOfLines={1} color={recording ? colors.successText : colors.mutedText}>
          {status}
        </MutedText>
      </View>
      <Icon
        name={recording ? 'checkCircle' : 'microphoneOutline'}
        size={26}
        color={recording ? colors.successEdge : colors.mutedText}
      />
    </ParentPressable>
  );
}

export const RecordingRow = memo(RecordingRowView);

const styles = StyleSheet.create({
  row: {
    height: RECORDING_ROW_HEIGHT,
    paddingHorizontal: spacing.screen,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.parentBorder,
    backgroundColor: colors.white,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastRow: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
});
