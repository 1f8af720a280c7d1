import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../config/theme';
import type { MathFacts } from '../../content/types';
import { layoutStyles } from '../common/layoutStyles';
import { GlyphText } from '../common/ThemedText';
import { AnswerSlot } from './AnswerSlot';

interface EquationProps {
  facts: MathFacts;
  answer: string | null;
  height: number;
}

/** "3 + 2 = ?", with each operand in the color of its group. */
export function Equation({ facts, answer, height }: EquationProps): ReactElement {
  const fontSize = height * 0.74;
  return (
    <View
      accessible
      aria-label={`${facts.a} ${facts.op} ${facts.b} = ${answer ?? '?'}`}
      style={[layoutStyles.row, { height, gap: height * 0.18 }]}
    >
      <GlyphText size={fontSize} color={colors.firstOperand}>
        {facts.a}
      </GlyphText>
      <GlyphText size={fontSize}>{facts.op}</GlyphText>
      <GlyphText size={fontSize} color={colors.secondOperand}>
        {facts.b}
      </GlyphText>
      <GlyphText size={fontSize}>=</GlyphText>
      <AnswerSlot size={height} answer={answer} />
    </View>
  );
}
