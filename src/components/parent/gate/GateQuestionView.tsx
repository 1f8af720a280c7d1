import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../config/theme';
import { tukiImages } from '../../../content/interfaceImages';
import { useGateQuestion } from '../../../hooks/useGateQuestion';
import { useViewport } from '../../../hooks/useViewport';
import { layoutStyles } from '../../common/layoutStyles';
import { Picture } from '../../common/Picture';
import { GlyphText, MutedText } from '../../common/ThemedText';
import { GateCountdown } from './GateCountdown';
import { NumericKeypad } from './NumericKeypad';

const MAX_PART_WIDTH = 360;
const SIDE_BY_SIDE_PART_WIDTH = 252;

interface GateQuestionViewProps {
  onPass: () => void;
  onTimeout: () => void;
}

export function GateQuestionView({ onPass, onTimeout }: GateQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { question, answer, hasFailed, appendDigit, eraseDigit, submitAnswer } =
    useGateQuestion(onPass);
  const { width, height, isShort } = useViewport();
  const partWidth = isShort
    ? SIDE_BY_SIDE_PART_WIDTH
    : Math.min(MAX_PART_WIDTH, width - 2 * spacing.large);
  const fontSize = partWidth * 0.115;

  return (
    <View style={[layoutStyles.centered, isShort && layoutStyles.horizontal, styles.gate]}>
      <View style={[layoutStyles.centered, styles.question, { width: partWidth }]}>
        <Picture assetId={tukiImages.puzzled} size={clamp(height * 0.15, 72, 150)} />
        <MutedText
          size="body"
          align="center"
          aria-live="polite"
          color={hasFailed ? colors.error : colors.mutedText}
        >
          {t(hasFailed ? 'gate.wrongAnswer' : 'gate.instruction')}
        </MutedText>
        <View style={layoutStyles.row}>
          <GlyphText
            size={fontSize}
            testID="gate-question"
          >{`${question.a} × ${question.b} =`}</GlyphText>
          <View
            accessible
            aria-label={t('gate.answer', { answer })}
            style={[
              layoutStyles.centered,
              styles.answer,
              { width: fontSize * 2.7, height: fontSize * 1.6 },
            ]}
          >
            <GlyphText size={fontSize}>{answer}</GlyphText>
            <View style={[styles.caret, { height: fontSize }]} />
          </View>
        </View>
        <GateCountdown
          key={question.product}
          width={partWidth - spacing.screen}
          onTimeout={onTimeout}
        />
      </View>
      <NumericKeypad
        width={partWidth}
        height={clamp(height * 0.43, 232, 330)}
        canSubmit={answer !== ''}
        onDigit={appendDigit}
        onErase={eraseDigit}
        onSubmit={submitAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gate: { gap: 20 },
  question: { gap: spacing.small },
  answer: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.panel,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.white,
  },
  caret: { width: 2, borderRadius: radii.pill, backgroundColor: colors.primary },
});
