import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { words } from '../../../content/catalog';
import { mediaCredits, type MediaCategory, type MediaCredit } from '../../../content/credits';
import { licenseTexts } from '../../../content/generated/licenseTexts';
import { useContentText } from '../../../hooks/useContentText';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';
import { Disclosure } from './Disclosure';

const CATEGORIES = Object.keys(mediaCredits) as MediaCategory[];

function renderEntry(title: string, text: string): ReactElement {
  return (
    <View key={title} accessible>
      <ThemedText size="caption">{title}</ThemedText>
      <MutedText>{text}</MutedText>
    </View>
  );
}

export function CreditsPanel(): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();

  function renderCredit({ title, author, source, license, licenseUrl }: MediaCredit): ReactElement {
    const soundWord = words.find(word => word.id === title);
    return renderEntry(
      soundWord ? getText(soundWord.name) : title,
      [author, source, license, licenseUrl].filter(Boolean).join('\n'),
    );
  }

  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon="people"
          tint="yellow"
          title={t('privacy.credits')}
          caption={t('privacy.creditsCaption')}
        />
      </PanelSection>
      {CATEGORIES.map(category => (
        <Disclosure
          key={category}
          title={t(`privacy.groups.${category}`)}
          testID={`credits-${category}`}
        >
          {mediaCredits[category].map(renderCredit)}
        </Disclosure>
      ))}
      <Disclosure title={t('privacy.licenses')}>
        {licenseTexts.map(({ name, text }) => renderEntry(name, text))}
      </Disclosure>
    </Panel>
  );
}
