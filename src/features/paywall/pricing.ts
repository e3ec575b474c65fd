import type { BillingProduct } from '../../services/billing';

const MONTHS_PER_YEAR = 12;

export function describeBilling({ period, price, currencyCode }: BillingProduct): string {
  if (period === 'month') {
    return 'Billed monthly';
  }
  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
  return `${currencyFormat.format(price / MONTHS_PER_YEAR)} a month`;
}

/** Returns the whole percent that a yearly `product` saves over paying monthly, or 0. */
export function getSavingPercent(product: BillingProduct, products: BillingProduct[]): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) {
    return 0;
  }
  const saving = 1 - product.price / (monthlyProduct.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(saving * 100));
}
