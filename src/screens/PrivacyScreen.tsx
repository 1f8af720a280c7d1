import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { MutedText, ThemedText } from '../components/common/ThemedText';
import { Panel, PanelSection } from '../components/parent/Panel';
import { PanelHeading } from '../components/parent/PanelHeading';
import { ParentScreen, parentStyles } from '../components/parent/ParentScreen';
import { spacing } from '../config/theme';
import { words } from '../content/catalog';
import { mediaCredits, type MediaCategory, type MediaCredit } from '../content/credits';
import { privacyPolicy } from '../content/privacyPolicy';
import { useContentText } from '../hooks/useContentText';

interface CreditItem extends MediaCredit {
  category: MediaCategory;
}

const CREDIT_ITEMS = (Object.keys(mediaCredits) as MediaCategory[]).flatMap(category =>
  mediaCredits[category].map((credit): CreditItem => ({ ...credit, category })),
);

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();

  function renderCredit({
    category,
    title,
    author,
    license,
    licenseUrl,
    source,
  }: CreditItem): ReactElement {
    const soundWord = words.find(word => word.id === title);
    return (
      <View accessible testID={`credit-${title}`} style={styles.credit}>
        <ThemedText size="caption">{`${t(`privacy.groups.${category}`)}: ${soundWord ? getText(soundWord.name) : title}`}</ThemedText>
        <MutedText>{[author, source, license, licenseUrl].filter(Boolean).join(' · ')}</MutedText>
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      <Panel>
        <PanelSection>
          <PanelHeading icon="shield" tint="teal" title={t('privacy.policy')} />
        </PanelSection>
        {privacyPolicy.map(({ heading, body }) => (
          <PanelSection key={heading.en}>
            <ThemedText role="heading">{getText(heading)}</ThemedText>
            <MutedText size={15}>{getText(body)}</MutedText>
          </PanelSection>
        ))}
      </Panel>
      <Panel>
        <PanelSection>
          <PanelHeading
            icon="people"
            tint="yellow"
            title={t('privacy.credits')}
            caption={t('privacy.creditsCaption')}
          />
        </PanelSection>
      </Panel>
    </View>
  );

  return (
    <ParentScreen title={t('privacy.title')}>
      <FlatList
        testID="privacy-list"
        data={CREDIT_ITEMS}
        keyExtractor={item => item.title}
        renderItem={({ item }) => renderCredit(item)}
        ListHeaderComponent={header}
        contentContainerStyle={parentStyles.column}
      />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingTop: spacing.tiny, paddingBottom: spacing.medium },
  credit: { paddingHorizontal: spacing.small, paddingBottom: spacing.medium },
});
