import { mockServer } from '../../../dev/testing/mockServer';
import { isNetworkError } from '../errors';
import { deleteShoot, listLocations } from '../generated';

test.each([
  ['a read', () => listLocations()],
  ['a deletion', () => deleteShoot('shoot-id')],
])('a captive portal’s 200 page fails %s as a network error', async (_name, callServer) => {
  mockServer(() => ({ body: '\n<!DOCTYPE html><title>Hotel Wi-Fi</title>' }));

  const outcome = await callServer().catch((error: unknown) => error);

  expect(isNetworkError(outcome)).toBe(true);
});
