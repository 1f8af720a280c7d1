import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../common/layoutStyles';
import type { CardViewProps } from './cardViewProps';
import { CompareCardView } from './CompareCardView';
import { ListenCardView } from './ListenCardView';
import { MathCardView } from './MathCardView';
import { PictureChoiceView } from './PictureChoiceView';
import { SubjectCardView } from './SubjectCardView';

function CardContent({ card, ...props }: CardViewProps): ReactElement {
  if (card.mode === 'listen') {
    return <ListenCardView card={card} {...props} />;
  }
  if (card.mode === 'math') {
    const MathView = card.mathFacts.op === 'compare' ? CompareCardView : MathCardView;
    return <MathView card={card} {...props} />;
  }
  if (
    card.mode === 'choose' &&
    (card.task === 'shadow' || card.task === 'habitat' || card.task === 'firstLetter')
  ) {
    return <SubjectCardView card={card} {...props} />;
  }
  return <PictureChoiceView card={card} {...props} />;
}

function CardFrame(props: CardViewProps): ReactElement {
  const { card, width, height } = props;
  return (
    <View testID={`card-${card.id}`} style={[layoutStyles.centered, { width, height }]}>
      <CardContent {...props} />
    </View>
  );
}

export const CardView = memo(CardFrame);
