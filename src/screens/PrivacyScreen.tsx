import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText, ThemedText } from '../components/common/ThemedText';
import { Panel, PanelSection } from '../components/parent/Panel';
import { PanelHeading } from '../components/parent/PanelHeading';
import { ParentColumn } from '../components/parent/ParentColumn';
import { ParentScreen } from '../components/parent/ParentScreen';
import { CreditsPanel } from '../components/parent/privacy/CreditsPanel';
import { privacyPolicy } from '../content/privacyPolicy';
import { useContentText } from '../hooks/useContentText';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <ParentScreen title={t('privacy.title')}>
      <ParentColumn testID="privacy-policy">
        <Panel>
          <PanelSection>
            <PanelHeading icon="shield" tint="teal" title={t('privacy.policy')} />
          </PanelSection>
          {privacyPolicy.map(({ heading, body }) => (
            <PanelSection key={heading.en}>
              <ThemedText role="heading">{getText(heading)}</ThemedText>
              <MutedText>{getText(body)}</MutedText>
            </PanelSection>
          ))}
        </Panel>
        <CreditsPanel />
      </ParentColumn>
    </ParentScreen>
  );
}
