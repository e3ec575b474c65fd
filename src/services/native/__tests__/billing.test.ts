import { unavailableBilling } from '../billing';

test('lists no products', async () => {
  await expect(unavailableBilling.getProducts()).resolves.toEqual([]);
});

test('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('sunslate.pro.yearly')).rejects.toThrow('unavailable');
});

test('restores nothing', async () => {
  await expect(unavailableBilling.restore()).resolves.toBeNull();
});
