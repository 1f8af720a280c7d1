import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { getSection, getWord } from '../../../content/lookup';
import type { Card } from '../../../content/types';
import { getShownTerms } from '../../../domain/mathFacts';
import type { PracticeCard } from '../../../domain/progressReport';
import { useContentText } from '../../../hooks/useContentText';
import { layoutStyles } from '../../common/layoutStyles';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { CardThumbnail } from '../CardThumbnail';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';

interface PracticePanelProps {
  practiceCards: PracticeCard[];
}

/** Returns a math card's facts in symbols, or null when its name says as much. */
function formatMathFacts({ mathFacts }: Card): string | null {
  if (mathFacts === null || mathFacts.op === 'count') {
    return null;
  }
  const { a, b, op, answer } = mathFacts;
  if (op === 'compare') {
    return `${answer} > ${Math.min(a, b)}`;
  }
  return op === 'next' ? [...getShownTerms(mathFacts), '…'].join(', ') : `${a} ${op} ${b}`;
}

export function PracticePanel({ practiceCards }: PracticePanelProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon="people"
          tint="pink"
          title={t('report.practice')}
          caption={t(practiceCards.length > 0 ? 'report.practiceCaption' : 'report.noPractice')}
        />
      </PanelSection>
      {practiceCards.map(({ card, wrongTaps }) => (
        <View
          key={card.id}
          accessible
          testID={`practice-${card.id}`}
          style={[layoutStyles.row, styles.row]}
        >
          <CardThumbnail card={card} size={48} />
          <View style={layoutStyles.fill}>
            <ThemedText>{formatMathFacts(card) ?? getText(getWord(card.wordId).name)}</ThemedText>
            <MutedText>{`${getText(getSection(card.sectionId).title)} · ${t('report.wrongTapCount', { count: wrongTaps })}`}</MutedText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.small },
});
