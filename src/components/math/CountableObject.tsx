import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { Circle } from '../common/Circle';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';
import { GlyphText } from '../common/ThemedText';

interface CountableObjectProps {
  assetId: string;
  objectIndex: number;
  size: number;
  /** The number that the child gave this object, or 0 while it is uncounted. */
  countNumber: number;
  onCount: (objectIndex: number) => void;
}

function CountableObjectView({
  assetId,
  objectIndex,
  size,
  countNumber,
  onCount,
}: CountableObjectProps): ReactElement {
  const { t } = useTranslation();
  const badgeSize = 14 + size * 0.26;
  return (
    <SpringPressable
      label={
        countNumber > 0
          ? t('play.countedObject', { number: countNumber })
          : t('play.uncountedObject')
      }
      testID={`object-${objectIndex}`}
      onPress={() => onCount(objectIndex)}
    >
      <View style={[layoutStyles.centered, { width: size, height: size }]}>
        <Picture assetId={assetId} size={size * 0.9} />
        {countNumber > 0 && (
          <PopIn style={styles.badge}>
            <Circle size={badgeSize} color={colors.text} style={styles.outline}>
              <GlyphText size={badgeSize * 0.54} color={colors.white}>
                {countNumber}
              </GlyphText>
            </Circle>
          </PopIn>
        )}
      </View>
    </SpringPressable>
  );
}

/** An object that a tap marks with the next number. */
export const CountableObject = memo(CountableObjectView);

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: 0, bottom: 0 },
  outline: { borderWidth: 2, borderColor: colors.white },
});
