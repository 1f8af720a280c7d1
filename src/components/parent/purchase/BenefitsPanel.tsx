import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cards } from '../../../content/catalog';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';

export function BenefitsPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon="cards"
          tint="yellow"
          title={t('purchase.allCards', { count: cards.length })}
          caption={t('purchase.allCardsCaption')}
        />
      </PanelSection>
      <PanelSection>
        <PanelHeading
          icon="gift"
          tint="pink"
          title={t('purchase.updates')}
          caption={t('purchase.updatesCaption')}
        />
      </PanelSection>
      <PanelSection>
        <PanelHeading
          icon="shield"
          tint="teal"
          title={t('purchase.payOnce')}
          caption={t('purchase.payOnceCaption')}
        />
      </PanelSection>
    </Panel>
  );
}
