import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../config/theme';
import { usePrice } from '../../../hooks/usePrice';
import { useAppRuntime } from '../../../state/appRuntimeContext';
import type { PurchaseNotice } from '../../../state/purchaseFlow';
import type { IconName } from '../../common/Icon';
import { ActionButton, TextButton } from '../buttons';
import { Notice } from '../Notice';

type StoreAction = 'buyFullVersion' | 'restorePurchase' | 'openStoreRedemption';
type StoreNotice = PurchaseNotice | 'priceUnavailable';

const INFO_NOTICES: StoreNotice[] = ['cancelled', 'deferred', 'nothingToRestore'];
const FINAL_NOTICES: StoreNotice[] = ['deferred', 'nothingToRestore'];
const NOTICE_ICONS: Partial<Record<StoreNotice, IconName>> = {
  offline: 'offline',
  storeUnavailable: 'store',
  deferred: 'clock',
  timedOut: 'clock',
};

/** Buy, Restore and the store's redemption sheet, with the result of the last store call. */
export function StoreActions(): ReactElement {
  const { t } = useTranslation();
  const { purchaseFlow } = useAppRuntime();
  const { activity, notice: actionNotice } = useStore(purchaseFlow.status);
  const { priceResult, reloadPrice } = usePrice();
  const [lastAction, setLastAction] = useState<StoreAction>('buyFullVersion');
  useEffect(() => purchaseFlow.clearNotice, [purchaseFlow]);

  const priceFailure = priceResult && 'failure' in priceResult ? priceResult.failure : null;
  const isIdle = activity === 'idle';
  const notice = actionNotice ?? (isIdle ? priceFailure : null);

  function runAction(action: StoreAction): void {
    setLastAction(action);
    purchaseFlow[action]();
    if (priceFailure) {
      reloadPrice();
    }
  }

  function getBuyLabel(): string {
    if (activity === 'buying') {
      return t('purchase.buying');
    }
    if (priceResult === null) {
      return t('purchase.loadingPrice');
    }
    return 'price' in priceResult
      ? t('purchase.buyForPrice', { price: priceResult.price })
      : t('purchase.buy');
  }

  return (
    <View style={styles.actions}>
      {notice && (
        <Notice
          tone={INFO_NOTICES.includes(notice) ? 'info' : 'error'}
          icon={NOTICE_ICONS[notice]}
          message={t(`purchase.notices.${notice}`)}
        >
          {!FINAL_NOTICES.includes(notice) && (
            <TextButton
              label={t('common.retry')}
              size="caption"
              testID="retry"
              onPress={actionNotice ? () => runAction(lastAction) : reloadPrice}
            />
          )}
        </Notice>
      )}
      <ActionButton
        label={getBuyLabel()}
        testID="buy"
        isBusy={activity === 'buying' || priceResult === null}
        isDisabled={!isIdle || priceResult === null}
        onPress={() => runAction('buyFullVersion')}
      />
      <View>
        <TextButton
          label={t(activity === 'restoring' ? 'purchase.restoring' : 'purchase.restore')}
          testID="restore"
          isBusy={activity === 'restoring'}
          isDisabled={!isIdle}
          onPress={() => runAction('restorePurchase')}
        />
        <TextButton
          label={t('offerCode.storeCode')}
          isDisabled={!isIdle}
          onPress={() => runAction('openStoreRedemption')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.small },
});
