import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import { ThemedText } from '../../common/ThemedText';
import { ParentPressable } from '../ParentPressable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; testID: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <ParentPressable
            key={segment.testID}
            role="radio"
            aria-checked={isSelected}
            label={segment.label}
            testID={segment.testID}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onSelect(segment.value)}
          >
            <ThemedText
              size={16}
              align="center"
              color={isSelected ? colors.white : colors.mutedText}
            >
              {segment.label}
            </ThemedText>
          </ParentPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control + 2,
    backgroundColor: colors.primaryTint,
  },
  segment: { flex: 1, paddingHorizontal: spacing.tiny, borderRadius: radii.control },
  selected: { backgroundColor: colors.primary },
});
