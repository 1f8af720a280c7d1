import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { Circle } from '../common/Circle';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('album.position', { part: pageIndex + 1, total: pageCount })}
      style={styles.dots}
    >
      {range(pageCount).map(index => (
        <Circle
          key={index}
          size={index === pageIndex ? 13 : 9}
          color={index === pageIndex ? colors.text : colors.whiteEdge}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
