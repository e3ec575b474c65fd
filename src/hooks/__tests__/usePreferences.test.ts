import { waitFor } from '@testing-library/react-native';
import { buildUserPreferences } from '../../../dev/fixtures/preferences';
import { buildUser } from '../../../dev/fixtures/user';
import { mockServer } from '../../../dev/testing/mockServer';
import { renderHookWithProviders } from '../../../dev/testing/renderWithProviders';
import { usePreferences } from '../usePreferences';

const weights = { light: 1, cloud: 2, rain: 3, wind: 4, temp: 5 };
const response = buildUserPreferences({ weights, maxWind: 20 });

async function loadEffectivePreferences(proExpiresAt: string) {
  mockServer(() => ({ body: response }));
  const user = buildUser({ plan: 'pro', proExpiresAt });
  const { result } = renderHookWithProviders(() => usePreferences().data, { user });
  await waitFor(() => expect(result.current).toBeDefined());
  return result.current?.effective;
}

test('stored values apply while Pro is active', async () => {
  expect(await loadEffectivePreferences('2999-01-01T00:00:00Z')).toEqual(response.stored);
});

test('after expiry, all values but the weights fall back to the preset', async () => {
  expect(await loadEffectivePreferences('2020-01-01T00:00:00Z')).toEqual({
    ...response.presets.landscape,
    weights,
  });
});
