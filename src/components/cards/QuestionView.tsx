import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDGE_HEIGHT, radii, spacing } from '../../config/theme';
import type { QuestionCard } from '../../content/types';
import { useViewport } from '../../hooks/useViewport';
import type { Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { RaisedSurface } from '../common/RaisedSurface';
import type { CardViewProps } from './cardViewProps';
import { OptionGrid, type OptionFace } from './OptionGrid';
import { getQuestionLayout } from './questionLayout';

interface QuestionViewProps extends CardViewProps<QuestionCard> {
  renderQuestion: (area: Size) => ReactElement;
  getFace: (optionId: string, cell: Size) => OptionFace;
}

/** A panel that shows the question, together with the options. */
export function QuestionView({
  renderQuestion,
  getFace,
  ...props
}: QuestionViewProps): ReactElement {
  const viewport = useViewport();
  const { panel, options } = getQuestionLayout(props, props.optionIds.length, viewport);
  const padding = spacing.medium * viewport.displayScale;
  const area = {
    width: panel.width - 2 * padding,
    height: panel.height - EDGE_HEIGHT - 2 * padding,
  };
  return (
    <View
      style={[
        layoutStyles.centered,
        viewport.isWide && layoutStyles.horizontal,
        { gap: options.gap },
      ]}
    >
      <RaisedSurface {...panel} radius={radii.card * viewport.scale}>
        {renderQuestion(area)}
      </RaisedSurface>
      <OptionGrid
        {...props}
        layout={options}
        getFace={optionId => getFace(optionId, options.cell)}
      />
    </View>
  );
}
