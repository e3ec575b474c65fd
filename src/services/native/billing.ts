import type { Billing } from '../billing';

/** The release build links no store SDK, so it reports the store as unavailable. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async productId => {
    throw new Error(`Cannot purchase productId "${productId}": the store is unavailable.`);
  },
  restore: async () => null,
  onPlanChanged: () => () => {},
};
