import type { BillingProduct } from '../../../services/billing';
import { getSavingPercent } from '../pricing';

function buildProduct(period: BillingProduct['period'], price: number): BillingProduct {
  return { id: period, period, price, currencyCode: 'USD', displayPrice: `$${price}` };
}

test.each([
  [29.99, 49],
  [79.99, 0],
])('%d a year saves %d percent over 4.99 a month', (yearlyPrice, expectedPercent) => {
  const yearly = buildProduct('year', yearlyPrice);

  expect(getSavingPercent(yearly, [yearly, buildProduct('month', 4.99)])).toBe(expectedPercent);
});
