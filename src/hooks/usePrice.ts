import { useCallback, useEffect, useState } from 'react';
import { useAppRuntime } from '../state/appRuntimeContext';
import type { PriceResult } from '../state/purchaseFlow';

/** Loads the store's price. `priceResult` is null while it loads. */
export function usePrice(): { priceResult: PriceResult | null; reloadPrice: () => void } {
  const { purchaseFlow } = useAppRuntime();
  const [priceResult, setPriceResult] = useState<PriceResult | null>(null);

  const reloadPrice = useCallback(() => {
    setPriceResult(null);
    purchaseFlow.loadPrice().then(setPriceResult);
  }, [purchaseFlow]);
  useEffect(reloadPrice, [reloadPrice]);

  return { priceResult, reloadPrice };
}
