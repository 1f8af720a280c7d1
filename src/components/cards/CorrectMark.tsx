import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { interfaceImages } from '../../content/interfaceImages';
import { Circle } from '../common/Circle';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';

const SPARKLES_DELAY_MS = 120;

interface CorrectMarkProps {
  size: number;
}

/** The check and the sparkles at the corners of a correct option. */
export function CorrectMark({ size }: CorrectMarkProps): ReactElement {
  return (
    <>
      <PopIn style={[layoutStyles.decoration, styles.check]}>
        <Circle size={size} color={colors.success} style={styles.outline}>
          <Icon name="check" size={size * 0.56} color={colors.white} />
        </Circle>
      </PopIn>
      <PopIn delayMs={SPARKLES_DELAY_MS} style={[layoutStyles.decoration, styles.sparkles]}>
        <Picture assetId={interfaceImages.sparkles} size={size * 1.2} />
      </PopIn>
    </>
  );
}

const styles = StyleSheet.create({
  check: { top: -6, right: -6 },
  outline: { borderWidth: 3, borderColor: colors.white },
  sparkles: { top: -6, left: -12 },
});
