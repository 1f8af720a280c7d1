import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPager } from '../components/cards/CardPager';
import { ProgressDots } from '../components/cards/ProgressDots';
import { getPromptBarHeight, PromptBar } from '../components/cards/PromptBar';
import { ChildHeader, getHeaderHeight } from '../components/common/ChildHeader';
import { ChildScreen } from '../components/common/ChildScreen';
import { GearButton } from '../components/common/GearButton';
import { getPageSize, PagerLayout } from '../components/common/PagerLayout';
import { RoundButton } from '../components/common/RoundButton';
import { StickerReward } from '../components/rewards/StickerReward';
import { bandThemes } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import { getSection } from '../content/lookup';
import { useCardSession } from '../hooks/useCardSession';
import { usePlayRedirect } from '../hooks/usePlayRedirect';
import { usePlayTimer } from '../hooks/usePlayTimer';
import { useSectionPlay } from '../hooks/useSectionPlay';
import { useViewport } from '../hooks/useViewport';

export function CardPlayScreen({ navigation, route }: ScreenProps<'CardPlay'>): ReactElement {
  const { t } = useTranslation();
  const viewport = useViewport();
  const section = getSection(route.params.sectionId);
  const sectionPlay = useSectionPlay(route.params);
  const { visit, rewardSticker, moveToCard, closeReward } = sectionPlay;
  const { session, taps, replayPrompt, restartIdleTimer } = useCardSession(sectionPlay);
  const cardIndex = visit.card.order;

  usePlayTimer();
  const isFeedbackRunning = session.phase !== 'waiting' || rewardSticker !== null;
  usePlayRedirect('CardPlay', { sectionId: section.id, cardIndex }, isFeedbackRunning);

  const promptRowHeight = viewport.isShort ? 0 : getPromptBarHeight(viewport);
  const cardSize = getPageSize(viewport, getHeaderHeight(viewport) + promptRowHeight);
  const promptBar = (
    <PromptBar
      card={visit.card}
      session={session}
      availableWidth={cardSize.width}
      onReplay={replayPrompt}
    />
  );

  return (
    <ChildScreen
      scene={bandThemes[section.bandId].scene}
      isDark={rewardSticker !== null}
      overlay={rewardSticker && <StickerReward sticker={rewardSticker} onClose={closeReward} />}
      onTouchStart={restartIdleTimer}
    >
      <ChildHeader>
        <RoundButton
          label={t('common.back')}
          icon="back"
          testID="go-back"
          onPress={navigation.goBack}
        />
        {viewport.isShort ? promptBar : <ProgressDots section={section} cardIndex={cardIndex} />}
        <GearButton />
      </ChildHeader>
      {!viewport.isShort && promptBar}
      <PagerLayout
        pageName="card"
        previousLabel={t('play.previousCard')}
        nextLabel={t('play.nextCard')}
        onPrevious={cardIndex > 0 ? () => moveToCard(cardIndex - 1, 'manual') : null}
        onNext={() => moveToCard(cardIndex + 1, 'manual')}
      >
        <CardPager
          section={section}
          cardIndex={cardIndex}
          cardSize={cardSize}
          session={session}
          taps={taps}
          onSwipe={selectedIndex => moveToCard(selectedIndex, 'manual')}
        />
      </PagerLayout>
    </ChildScreen>
  );
}
