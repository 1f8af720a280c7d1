import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { ParentColumn } from '../components/parent/ParentColumn';
import { ParentScreen } from '../components/parent/ParentScreen';
import { BenefitsPanel } from '../components/parent/purchase/BenefitsPanel';
import { OfferCodePanel } from '../components/parent/purchase/OfferCodePanel';
import { PurchaseHero } from '../components/parent/purchase/PurchaseHero';
import { StoreActions } from '../components/parent/purchase/StoreActions';
import { ThankYouPanel } from '../components/parent/purchase/ThankYouPanel';
import type { ScreenProps } from '../config/routes';
import { hasFullAccess } from '../domain/entitlement';
import { useRecords } from '../hooks/useRecords';

export function PurchaseScreen({ navigation }: ScreenProps<'Purchase'>): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = useRecords(records => hasFullAccess(records.entitlement));
  const column = useRef<ScrollView>(null);

  // The code field and its button end the column, and must stay above the keyboard.
  function revealCodeField(): void {
    if (Keyboard.isVisible()) {
      column.current?.scrollToEnd();
    }
  }
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealCodeField);
    return () => subscription.remove();
  }, []);

  return (
    <ParentScreen title={t('purchase.title')}>
      <ParentColumn ref={column} onLayout={revealCodeField} onContentSizeChange={revealCodeField}>
        <PurchaseHero />
        {isUnlocked ? (
          <ThankYouPanel onContinue={navigation.goBack} />
        ) : (
          <>
            <BenefitsPanel />
            <StoreActions />
          </>
        )}
        <OfferCodePanel />
      </ParentColumn>
    </ParentScreen>
  );
}
