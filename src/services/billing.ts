export interface BillingProduct {
  id: string;
  period: 'month' | 'year';
  /** Price of one period, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
  /** `price` as the store formats it. */
  displayPrice: string;
}

/** A pending purchase awaits approval or payment and completes later through `onPlanChanged`. */
export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'pending' } | { status: 'cancelled' };

/** The platform's subscription store. A receipt grants nothing until the server verifies it. */
export interface Billing {
  /** Resolves to an empty list when the store is unavailable on this device. */
  getProducts(): Promise<BillingProduct[]>;
  /** Rejects when the store refuses the payment. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's active subscription, or null without one. */
  restore(): Promise<string | null>;
  /** Reports renewals, expiries and completed pending purchases. Returns the unsubscribe function. */
  onPlanChanged(listener: (receipt: string) => void): () => void;
}
