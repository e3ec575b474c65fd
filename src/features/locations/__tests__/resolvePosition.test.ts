import { bakerBeach } from '../../../../dev/fixtures/locations';
import { mockServer } from '../../../../dev/testing/mockServer';
import { queryClient } from '../../../api/queryClient';
import { savedLocationsQuery } from '../../../hooks/useSavedLocations';
import { resolvePosition } from '../resolvePosition';

const POSITION_900_M_AWAY = { lat: 37.8017, lon: -122.4836 };
const POSITION_1100_M_AWAY = { lat: 37.8035, lon: -122.4836 };

function respondWithName(name?: string) {
  mockServer(() => ({ body: { name, timezone: 'America/Los_Angeles', attributions: [] } }));
}

beforeEach(() => {
  queryClient.setQueryData(savedLocationsQuery.queryKey, [bakerBeach]);
});

test('uses the geocoded name', async () => {
  respondWithName('Presidio');

  expect((await resolvePosition(POSITION_900_M_AWAY)).name).toBe('Presidio');
});

test('prefers the name from a map link to the geocoded one', async () => {
  respondWithName('Presidio');

  expect((await resolvePosition(POSITION_900_M_AWAY, 'Fort Point')).name).toBe('Fort Point');
});

test('without a geocoded name, uses that of a saved location within 1 km', async () => {
  respondWithName(undefined);

  expect(await resolvePosition(POSITION_900_M_AWAY)).toMatchObject({
    name: 'Baker Beach',
    ...POSITION_900_M_AWAY,
  });
});

test('without any name, uses the coordinates', async () => {
  respondWithName(undefined);

  expect((await resolvePosition(POSITION_1100_M_AWAY)).name).toBe('37.8035° N, 122.4836° W');
});

test('shortens a name to the length that can be saved', async () => {
  expect((await resolvePosition(POSITION_900_M_AWAY, 'a'.repeat(120))).name).toHaveLength(80);
});

test('finds the time zone without a connection', async () => {
  mockServer(() => 'networkError');

  expect((await resolvePosition({ lat: 27.7, lon: 85.32 })).timezone).toBe('Asia/Kathmandu');
});
