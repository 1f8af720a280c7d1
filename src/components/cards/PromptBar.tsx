import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Localized } from '../../config/languages';
import { colors, fontSizes, radii, shadows, spacing, targetSizes } from '../../config/theme';
import type { TukiPose } from '../../content/interfaceImages';
import { getWord } from '../../content/lookup';
import { phrases } from '../../content/phrases';
import type { Card } from '../../content/types';
import type { CardSession } from '../../domain/cardSession';
import { useContentText } from '../../hooks/useContentText';
import { useViewport, type Viewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { RoundButton } from '../common/RoundButton';
import { TukiImage } from '../common/TukiImage';

const MAX_BAR_WIDTH = 520;
const NO_BREAK_SPACE = '\u00A0';

interface PromptBarProps {
  card: Card;
  session: CardSession;
  availableWidth: number;
  onReplay: () => void;
}

export function getPromptBarHeight({ scale, isShort }: Viewport): number {
  return (targetSizes.child + (isShort ? 6 : spacing.medium)) * scale;
}

function getTukiPose(card: Card, session: CardSession): TukiPose {
  if (session.phase === 'answered') {
    return 'cheering';
  }
  return card.soundAsset === null || session.idleRepeat === 'showing' ? 'pointing' : 'listening';
}

function getBubbleText(
  card: Card,
  session: CardSession,
  getText: (text: Localized) => string,
): string {
  if (session.praise === null) {
    const prompt = 'displayedPrompt' in card ? card.displayedPrompt : card.prompt;
    return getText(session.isAskingAgain ? phrases.tryAgain.text : prompt);
  }
  if ('explanation' in card) {
    return getText(card.explanation.text);
  }
  const praiseText = getText(session.praise.text).replaceAll(' ', NO_BREAK_SPACE);
  return `${getText(getWord(card.wordId).name)}! ${praiseText}`;
}

/** Tuki, with a speech bubble that holds the current line and the replay button. */
export function PromptBar({
  card,
  session,
  availableWidth,
  onReplay,
}: PromptBarProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const viewport = useViewport();
  const { scale } = viewport;
  const width = Math.min(availableWidth, MAX_BAR_WIDTH * scale);
  const height = getPromptBarHeight(viewport);
  const tukiSize = Math.min(height * 1.08, width * 0.21);
  const paddingLeft = width * 0.04;
  const textWidth = width - tukiSize - paddingLeft - (targetSizes.child + spacing.screen) * scale;

  return (
    <View style={[styles.bar, { width, height }]}>
      <TukiImage pose={getTukiPose(card, session)} size={tukiSize} />
      <View
        style={[
          styles.bubble,
          {
            height,
            paddingLeft,
            borderTopRightRadius: height / 2,
            borderBottomRightRadius: height / 2,
          },
        ]}
      >
        <FittedText
          testID="prompt-text"
          size={fontSizes.subtitle * scale}
          width={textWidth}
          height={height - spacing.screen}
        >
          {getBubbleText(card, session, getText)}
        </FittedText>
        <RoundButton
          label={t('play.replay')}
          icon="speaker"
          tone="primary"
          testID="replay-prompt"
          onPress={onReplay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 5,
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: spacing.small,
    backgroundColor: colors.white,
    boxShadow: shadows.badge,
  },
});
