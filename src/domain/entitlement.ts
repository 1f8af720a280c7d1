import type { Entitlement } from './records';

export type EntitlementEvent =
  | { type: 'purchaseStarted' }
  | { type: 'purchaseAbandoned' }
  | { type: 'purchaseConfirmed'; orderId: string | null }
  | { type: 'offerCodeAccepted' };

export const FREE_ENTITLEMENT: Entitlement = {
  state: 'free',
  source: null,
  orderId: null,
  unlockedAt: null,
};

export function hasFullAccess(entitlement: Entitlement): boolean {
  return entitlement.state === 'full';
}

/** Applies `event` to `entitlement`. No event changes full access. */
export function reduceEntitlement(
  entitlement: Entitlement,
  event: EntitlementEvent,
  now: Date,
): Entitlement {
  if (hasFullAccess(entitlement)) {
    return entitlement;
  }
  const unlockedAt = now.toISOString();
  switch (event.type) {
    case 'purchaseStarted':
      return { ...FREE_ENTITLEMENT, state: 'pending' };
    case 'purchaseAbandoned':
      return FREE_ENTITLEMENT;
    case 'purchaseConfirmed':
      return { state: 'full', source: 'purchase', orderId: event.orderId, unlockedAt };
    case 'offerCodeAccepted':
      return { state: 'full', source: 'offerCode', orderId: null, unlockedAt };
  }
}
