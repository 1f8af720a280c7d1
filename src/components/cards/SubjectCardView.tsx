import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getWord } from '../../content/lookup';
import type { ExplainedCard, FirstLetterCard, ShadowCard } from '../../content/types';
import { useContentText } from '../../hooks/useContentText';
import { Circle } from '../common/Circle';
import type { Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { getFittingFontSize } from '../common/textFit';
import { GlyphText } from '../common/ThemedText';
import { AnswerSlot } from '../math/AnswerSlot';
import type { CardViewProps } from './cardViewProps';
import { createGlyphFace, createPictureFace } from './optionFaces';
import type { OptionFace } from './OptionGrid';
import { QuestionView } from './QuestionView';

const SPELLING_HEIGHT_RATIO = 0.22;

/** A card that asks about one subject: its shadow, its home or its first letter. */
export function SubjectCardView(
  props: CardViewProps<ShadowCard | ExplainedCard | FirstLetterCard>,
): ReactElement {
  const { card, theme, session } = props;
  const getText = useContentText();
  const isAnswered = session.phase === 'answered';

  function renderSubject(circleSize: number): ReactElement {
    const pictureSize = circleSize * 0.8;
    return (
      <Circle size={circleSize} color={theme.tintColor}>
        <Picture
          assetId={card.task === 'shadow' ? card.shadowAsset : card.imageAsset}
          size={pictureSize}
        />
        {card.task === 'shadow' && isAnswered && (
          <PopIn style={layoutStyles.decoration}>
            <Picture assetId={card.imageAsset} size={pictureSize} />
          </PopIn>
        )}
      </Circle>
    );
  }

  /** The word in capitals, with a slot for its first letter. */
  function renderSpelling({ width, height }: Size): ReactElement {
    const word = getText(getWord(card.wordId).name).toUpperCase();
    const fontSize = getFittingFontSize(word.slice(1), width - height * 1.2, height * 0.85);
    return (
      <View style={[layoutStyles.row, { gap: height * 0.08 }]} aria-hidden>
        <AnswerSlot size={height} answer={isAnswered ? word.slice(0, 1) : null} />
        <GlyphText size={fontSize}>{word.slice(1)}</GlyphText>
      </View>
    );
  }

  function renderQuestion({ width, height }: Size): ReactElement {
    if (card.task !== 'firstLetter') {
      return renderSubject(Math.min(width, height));
    }
    const spellingHeight = height * SPELLING_HEIGHT_RATIO;
    const gap = spellingHeight * 0.15;
    return (
      <View style={[layoutStyles.centered, { gap }]}>
        {renderSubject(Math.min(width, height - spellingHeight - gap))}
        {renderSpelling({ width, height: spellingHeight })}
      </View>
    );
  }

  function getFace(optionId: string, cell: Size): OptionFace {
    const letter = card.task === 'firstLetter' ? card.lettersByOptionId[optionId] : undefined;
    return letter
      ? createGlyphFace(getText(letter), cell)
      : createPictureFace(optionId, getText(getWord(optionId).name), cell);
  }

  return <QuestionView {...props} renderQuestion={renderQuestion} getFace={getFace} />;
}
