import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, spacing, targetSizes } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { GearButton } from '../common/GearButton';
import { TukiImage } from '../common/TukiImage';
import { AlbumButton } from '../rewards/AlbumButton';

interface HomeHeaderProps {
  height: number;
}

export function HomeHeader({ height }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { width, scale } = useViewport();
  const padding = spacing.screen * scale;
  const tukiSize = Math.min(height - spacing.medium, width * 0.23);
  const albumSize = Math.max(targetSizes.child, tukiSize * 0.76);
  const logoWidth =
    width - 2 * padding - tukiSize - albumSize - targetSizes.parent - 3 * spacing.small;
  const logoScale = tukiSize / 86;

  return (
    <View style={[styles.header, { height, paddingHorizontal: padding }]}>
      <TukiImage pose="greeting" size={tukiSize} />
      <View accessible role="heading" aria-label={t('app.name')}>
        <FittedText
          weight="black"
          color={colors.primaryEdge}
          size={fontSizes.headline * logoScale}
          width={logoWidth}
          height={47 * logoScale}
        >
          {t('app.logoName')}
        </FittedText>
        <View style={{ marginTop: -spacing.small * logoScale }}>
          <FittedText
            weight="black"
            color={colors.logoAccent}
            size={fontSizes.subtitle * logoScale}
            width={logoWidth}
            height={28 * logoScale}
          >
            {t('app.logoCaption')}
          </FittedText>
        </View>
      </View>
      <AlbumButton size={albumSize} />
      <GearButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingTop: spacing.tiny,
  },
});
