import { DateTime } from 'luxon';
import { v4 as createUuid } from 'uuid';
import type { Billing, BillingProduct } from '../../src/services/billing';
import { defineAction, defineControl, recordActivity } from '../controls';

interface Subscription {
  productId: string;
  transactionId: string;
  expiresAt: DateTime;
}

export const fakeProducts: BillingProduct[] = [
  {
    id: 'sunslate.pro.yearly',
    period: 'year',
    price: 29.99,
    currencyCode: 'USD',
    displayPrice: '$29.99',
  },
  {
    id: 'sunslate.pro.monthly',
    period: 'month',
    price: 4.99,
    currencyCode: 'USD',
    displayPrice: '$4.99',
  },
];

const storeControl = defineControl('Store', ['available', 'unavailable', 'unreachable']);
const purchaseControl = defineControl('Purchase', ['succeeds', 'pending', 'cancelled', 'fails']);

const listeners = new Set<(receipt: string) => void>();
let activeSubscription: Subscription | null = null;
let pendingProductId: string | null = null;

function formatReceipt({ productId, transactionId, expiresAt }: Subscription): string {
  return `dev-receipt:${productId}:${transactionId}:${expiresAt.toUnixInteger()}`;
}

/** Returns the receipt of the new subscription. */
function startSubscription(productId: string): string {
  const product = fakeProducts.find(({ id }) => id === productId);
  if (!product) {
    throw new Error(`Unknown productId "${productId}".`);
  }
  activeSubscription = {
    productId,
    transactionId: createUuid(),
    expiresAt: DateTime.now().plus({ [product.period]: 1 }),
  };
  return formatReceipt(activeSubscription);
}

function emitPlanChange(receipt: string): void {
  listeners.forEach(listener => listener(receipt));
}

function assertStoreReachable(): void {
  if (storeControl.getValue() === 'unreachable') {
    throw new Error('The "Store" control is set to "unreachable".');
  }
}

defineAction('Approve pending purchase', () => {
  if (pendingProductId) {
    emitPlanChange(startSubscription(pendingProductId));
    pendingProductId = null;
  }
});

defineAction('Add a purchase to restore', () => startSubscription('sunslate.pro.yearly'));

defineAction('Expire subscription', () => {
  if (activeSubscription) {
    const expiresAt = DateTime.now().minus({ minutes: 1 });
    emitPlanChange(formatReceipt({ ...activeSubscription, expiresAt }));
    activeSubscription = null;
  }
});

export const fakeBilling: Billing = {
  async getProducts() {
    assertStoreReachable();
    return storeControl.getValue() === 'available' ? fakeProducts : [];
  },

  async purchase(productId) {
    assertStoreReachable();
    const outcome = purchaseControl.getValue();
    recordActivity({ kind: 'Purchase', text: `${productId}: ${outcome}` });
    switch (outcome) {
      case 'succeeds':
        return { status: 'purchased', receipt: startSubscription(productId) };
      case 'pending':
        pendingProductId = productId;
        return { status: 'pending' };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'fails':
        throw new Error('The "Purchase" control is set to "fails".');
    }
  },

  async restore() {
    assertStoreReachable();
    return activeSubscription && formatReceipt(activeSubscription);
  },

  onPlanChanged(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
