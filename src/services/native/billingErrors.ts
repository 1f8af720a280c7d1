import { ErrorCode, parseErrorStringToJsonObj } from 'react-native-iap';
import { BillingError } from '../billing';
import type { BillingErrorReason } from '../billing';

const REASONS_BY_ERROR_CODE: Partial<Record<string, BillingErrorReason>> = {
  [ErrorCode.UserCancelled]: 'cancelled',

  [ErrorCode.DeferredPayment]: 'deferred',
  [ErrorCode.Pending]: 'deferred',

  [ErrorCode.NetworkError]: 'offline',
  [ErrorCode.QueryProduct]: 'offline',
  [ErrorCode.ServiceDisconnected]: 'offline',
  [ErrorCode.ServiceError]: 'offline',
  [ErrorCode.ServiceTimeout]: 'offline',

  [ErrorCode.BillingUnavailable]: 'storeUnavailable',
  [ErrorCode.IapNotAvailable]: 'storeUnavailable',
  [ErrorCode.InitConnection]: 'storeUnavailable',
  [ErrorCode.ItemUnavailable]: 'storeUnavailable',
  [ErrorCode.NotPrepared]: 'storeUnavailable',
  [ErrorCode.SkuNotFound]: 'storeUnavailable',
};

/** Converts a rejection or an error event of react-native-iap. */
export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  // `getAvailablePurchases` rejects with the raw native error, whose code is JSON in its message.
  const { code, message } = parseErrorStringToJsonObj(error);
  return new BillingError(REASONS_BY_ERROR_CODE[code] ?? 'failed', `code "${code}", ${message}`);
}
