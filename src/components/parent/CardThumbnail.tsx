import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bandThemes } from '../../config/bandThemes';
import { getThumbnailAssetId } from '../../content/assetIds';
import { getSection } from '../../content/lookup';
import type { Card } from '../../content/types';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { GlyphText } from '../common/ThemedText';

interface CardThumbnailProps {
  card: Card;
  size: number;
}

/** The picture of a card's word: its subject, or the numeral of a math answer. */
export function CardThumbnail({ card, size }: CardThumbnailProps): ReactElement {
  if (card.mode !== 'math') {
    return <Picture assetId={getThumbnailAssetId(card.wordId)} size={size} />;
  }
  const backgroundColor = bandThemes[getSection(card.sectionId).bandId].tileColors[0];
  return (
    <View
      style={[
        layoutStyles.centered,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
      aria-hidden
    >
      <GlyphText size={size * 0.45}>{card.mathFacts.answer}</GlyphText>
    </View>
  );
}
