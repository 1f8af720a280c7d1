import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bandThemes } from '../../../config/bandThemes';
import { spacing } from '../../../config/theme';
import type { BandCompletion } from '../../../domain/progressReport';
import { useContentText } from '../../../hooks/useContentText';
import { Circle } from '../../common/Circle';
import { layoutStyles } from '../../common/layoutStyles';
import { GlyphText, MutedText, ThemedText } from '../../common/ThemedText';
import { MeterBar } from '../MeterBar';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';

interface CompletionPanelProps {
  completions: BandCompletion[];
}

export function CompletionPanel({ completions }: CompletionPanelProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const overallFraction = t('common.fraction', {
    part: sumBy(completions, completion => completion.completedCount),
    total: sumBy(completions, completion => completion.cardCount),
  });
  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon="cards"
          tint="green"
          title={t('report.completion')}
          caption={overallFraction}
        />
        {completions.map(({ band, completedCount, cardCount }) => (
          <View key={band.id} testID={`completion-${band.id}`} style={layoutStyles.row}>
            <Circle size={36} color={bandThemes[band.id].tileColors[0]}>
              <GlyphText size="caption">{band.label}</GlyphText>
            </Circle>
            <View style={styles.details}>
              <View style={layoutStyles.row}>
                <ThemedText size="caption" style={layoutStyles.fill}>
                  {getText(band.title)}
                </ThemedText>
                <MutedText>
                  {t('common.fraction', { part: completedCount, total: cardCount })}
                </MutedText>
              </View>
              <MeterBar
                label={getText(band.title)}
                fraction={completedCount / cardCount}
                color={bandThemes[band.id].tileColors[1]}
              />
            </View>
          </View>
        ))}
      </PanelSection>
    </Panel>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.tiny },
});
