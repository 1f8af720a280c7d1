import { useEffect } from 'react';
import type { AppRuntime } from '../state/appRuntime';
import { useAppStateListener } from './useAppStateListener';

/** Confirms a paid order whenever it appears: as a store event, at launch or on resume. */
export function useOrderUpdates({ services, purchaseFlow }: AppRuntime): void {
  useEffect(() => {
    const unsubscribe = services.billing.subscribeToOrders(purchaseFlow.confirmOrder);
    purchaseFlow.checkOwnership();
    return unsubscribe;
  }, [services, purchaseFlow]);

  useAppStateListener(appState => {
    if (appState === 'active') {
      purchaseFlow.checkOwnership();
    }
  });
}
