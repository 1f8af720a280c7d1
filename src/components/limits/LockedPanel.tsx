import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fontSizes, radii, spacing } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { ButtonFace } from '../common/ButtonFace';
import { FittedText } from '../common/FittedText';
import { layoutStyles } from '../common/layoutStyles';
import { RaisedSurface } from '../common/RaisedSurface';
import { SpringPressable } from '../common/SpringPressable';
import { LOCKED_PICTURE_ASPECT_RATIO, LockedPicture } from './LockedPicture';

const MAX_COLUMN_WIDTH = 360;
const PANEL_PADDING = 18;
/** The title and both buttons. */
const ACTIONS_HEIGHT = 240;

interface LockedPanelProps {
  onAskParent: () => void;
  onBack: () => void;
}

export function LockedPanel({ onAskParent, onBack }: LockedPanelProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, isWide, scale } = useViewport();

  const columnCount = isWide ? 2 : 1;
  const columnWidth = Math.min(
    MAX_COLUMN_WIDTH * scale,
    (width - 2 * spacing.screen) / columnCount - 2 * PANEL_PADDING,
  );
  const stackedHeight = isWide ? 0 : ACTIONS_HEIGHT;
  const pictureHeight = Math.min(
    columnWidth / LOCKED_PICTURE_ASPECT_RATIO,
    height - 2 * spacing.screen - 3 * PANEL_PADDING - stackedHeight,
  );

  return (
    <View style={layoutStyles.centeredFill}>
      <RaisedSurface
        width={columnCount * (columnWidth + 2 * PANEL_PADDING)}
        height={Math.max(ACTIONS_HEIGHT, pictureHeight + stackedHeight) + 3 * PANEL_PADDING}
        radius={radii.card * scale}
        contentStyle={[styles.panel, isWide && layoutStyles.horizontal]}
      >
        <LockedPicture width={pictureHeight * LOCKED_PICTURE_ASPECT_RATIO} />
        <View style={[styles.actions, { width: columnWidth }]}>
          <FittedText
            role="heading"
            weight="black"
            align="center"
            size={fontSizes.title * scale}
            width={columnWidth}
            height={52}
          >
            {t('locked.title')}
          </FittedText>
          <SpringPressable
            label={t('locked.askGrownUp')}
            testID="open-purchase"
            onPress={onAskParent}
          >
            <ButtonFace label={t('locked.askGrownUp')} icon="people" audience="child" />
          </SpringPressable>
          <SpringPressable label={t('common.back')} testID="go-back" onPress={onBack}>
            <ButtonFace label={t('common.back')} icon="back" tone="secondary" audience="child" />
          </SpringPressable>
        </View>
      </RaisedSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'space-evenly' },
  actions: { gap: spacing.medium },
});
