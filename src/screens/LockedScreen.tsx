import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonFace } from '../components/common/ButtonFace';
import { ChildScreen } from '../components/common/ChildScreen';
import { FittedText } from '../components/common/FittedText';
import { layoutStyles } from '../components/common/layoutStyles';
import { RaisedSurface } from '../components/common/RaisedSurface';
import { SpringPressable } from '../components/common/SpringPressable';
import { LOCKED_PICTURE_ASPECT_RATIO, LockedPicture } from '../components/limits/LockedPicture';
import { bandThemes } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import { fontSizes, radii, spacing } from '../config/theme';
import { getSection } from '../content/lookup';
import { phrases } from '../content/phrases';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePlayRedirect } from '../hooks/usePlayNavigation';
import { useViewport } from '../hooks/useViewport';

const MAX_COLUMN_WIDTH = 360;
const PANEL_PADDING = 18;
/** The title and both buttons. */
const ACTIONS_HEIGHT = 240;

export function LockedScreen({ navigation, route }: ScreenProps<'Locked'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, isWide, scale } = useViewport();
  usePlayRedirect('Locked', route.params);
  useAnnouncement(phrases.locked.audio);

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
    <ChildScreen scene={bandThemes[getSection(route.params.sectionId).bandId].scene}>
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
              onPress={() => navigation.navigate('Gate', { target: 'Purchase' })}
            >
              <ButtonFace label={t('locked.askGrownUp')} icon="people" audience="child" />
            </SpringPressable>
            <SpringPressable label={t('common.back')} testID="go-back" onPress={navigation.goBack}>
              <ButtonFace label={t('common.back')} icon="back" tone="secondary" audience="child" />
            </SpringPressable>
          </View>
        </RaisedSurface>
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'space-evenly' },
  actions: { gap: spacing.medium },
});
