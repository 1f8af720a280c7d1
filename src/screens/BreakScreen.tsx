import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChildHeader } from '../components/common/ChildHeader';
import { ChildScreen } from '../components/common/ChildScreen';
import { FittedText } from '../components/common/FittedText';
import { GearButton } from '../components/common/GearButton';
import { HomeButton } from '../components/common/HomeButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { SleepingTuki } from '../components/limits/SleepingTuki';
import { Starfield } from '../components/limits/Starfield';
import { breakScene } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import { colors, fontSizes, spacing } from '../config/theme';
import { phrases } from '../content/phrases';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePlayRedirect } from '../hooks/usePlayRedirect';
import { useViewport } from '../hooks/useViewport';

export function BreakScreen({ route }: ScreenProps<'Break'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, isWide, displayScale } = useViewport();
  usePlayRedirect('Break', route.params);
  useAnnouncement(phrases.breakTime.audio);

  const pictureSize = isWide
    ? Math.min(width * 0.42, height * 0.58)
    : Math.min(width * 0.92, height * 0.48);
  const textWidth = isWide ? width / 2 : width - 2 * spacing.screen;

  return (
    <ChildScreen scene={breakScene} isDark>
      <Starfield width={width} height={height * (isWide ? 0.3 : 0.5)} />
      <ChildHeader>
        <HomeButton />
        <GearButton isOnDarkScene />
      </ChildHeader>
      <View
        testID="break-message"
        style={[
          layoutStyles.centeredFill,
          isWide && layoutStyles.horizontal,
          { marginBottom: height * 0.2 },
        ]}
      >
        <SleepingTuki size={pictureSize} />
        <View>
          <FittedText
            role="heading"
            weight="black"
            align="center"
            color={colors.white}
            size={fontSizes.headline * displayScale}
            width={textWidth}
            height={58 * displayScale}
          >
            {t('break.title')}
          </FittedText>
          <FittedText
            align="center"
            color={colors.nightText}
            size={fontSizes.body * displayScale}
            width={textWidth}
            height={30 * displayScale}
          >
            {t('break.message')}
          </FittedText>
        </View>
      </View>
    </ChildScreen>
  );
}
