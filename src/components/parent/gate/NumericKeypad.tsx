import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, fontSizes, radii } from '../../../config/theme';
import { Grid } from '../../common/Grid';
import { divideLength, type Size } from '../../common/gridLayout';
import { Icon } from '../../common/Icon';
import { RaisedSurface } from '../../common/RaisedSurface';
import { GlyphText } from '../../common/ThemedText';
import { ParentPressable, type ParentControlProps } from '../ParentPressable';

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const KEY_GAP = 10;
const WHITE_KEY = { fill: colors.white, edgeColor: colors.cardEdge };
const PRIMARY_KEY = { fill: colors.primary, edgeColor: colors.primaryEdge };

interface NumericKeypadProps extends Size {
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
  onSubmit: () => void;
}

export function NumericKeypad({
  width,
  height,
  canSubmit,
  onDigit,
  onErase,
  onSubmit,
}: NumericKeypadProps): ReactElement {
  const { t } = useTranslation();
  const keySize = {
    width: divideLength(width, COLUMN_COUNT, KEY_GAP),
    height: divideLength(height, ROW_COUNT, KEY_GAP),
  };

  function renderKey(
    control: ParentControlProps,
    content: ReactNode,
    isPrimary: boolean = false,
  ): ReactElement {
    return (
      <ParentPressable key={control.testID} {...control}>
        <RaisedSurface {...keySize} {...(isPrimary ? PRIMARY_KEY : WHITE_KEY)} radius={radii.panel}>
          {content}
        </RaisedSurface>
      </ParentPressable>
    );
  }

  function renderDigitKey(digit: string): ReactElement {
    return renderKey(
      { label: digit, testID: `gate-key-${digit}`, onPress: () => onDigit(digit) },
      <GlyphText size={fontSizes.title}>{digit}</GlyphText>,
    );
  }

  return (
    <Grid columnCount={COLUMN_COUNT} gap={KEY_GAP}>
      {[
        ...Array.from('123456789', renderDigitKey),
        renderKey(
          { label: t('gate.erase'), testID: 'gate-erase', onPress: onErase },
          <Icon name="backspace" size={28} />,
        ),
        renderDigitKey('0'),
        renderKey(
          {
            label: t('gate.submit'),
            testID: 'gate-submit',
            isDisabled: !canSubmit,
            onPress: onSubmit,
          },
          <Icon name="check" size={30} color={colors.white} />,
          true,
        ),
      ]}
    </Grid>
  );
}
