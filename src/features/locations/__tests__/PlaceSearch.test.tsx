import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { advanceTimers } from '../../../../dev/testing/advanceTimers';
import { mockServer, type MockResponse } from '../../../../dev/testing/mockServer';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { Location } from '../../../api/generated';
import type { Services } from '../../../services';
import type { PositionResult } from '../../../services/geolocation';
import { PlaceSearch } from '../components/PlaceSearch';

interface SetupOptions {
  canSave?: boolean;
  locations?: Location[];
  searchResponse?: MockResponse;
  services?: Partial<Services>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderSearch({
  canSave,
  locations = [],
  searchResponse,
  services,
}: SetupOptions = {}) {
  const requests = mockServer(({ route }) => {
    switch (route) {
      case 'GET /places':
        return (
          searchResponse ?? {
            body: { results: [{ ...FORECAST_PLACE, region: 'California' }], attributions: [] },
          }
        );
      case 'GET /locations':
        return { body: [...locations] };
      case 'POST /locations':
        locations.push(bakerBeach);
        return { body: bakerBeach };
      default:
        return 'networkError';
    }
  });
  const onSelectPlace = jest.fn();
  renderWithProviders(<PlaceSearch canSave={canSave} onSelectPlace={onSelectPlace} />, {
    services,
  });
  await advanceTimers(1000);
  return {
    onSelectPlace,
    getRequests: (route: string) => requests.filter(request => request.route === route),
  };
}

async function enterText(text: string, pauseMs = 1000) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTimers(pauseMs);
}

test('searches once the typing pauses', async () => {
  const { getRequests } = await renderSearch();

  await enterText('Bak', 100);
  await enterText(' Baker  Beach ');

  await screen.findByText('California');
  expect(getRequests('GET /places')).toMatchObject([{ params: { q: 'Baker Beach' } }]);
});

test('selects a result without saving it', async () => {
  const { onSelectPlace, getRequests } = await renderSearch({ canSave: true });
  await enterText('Baker');

  fireEvent.press(await screen.findByText('Baker Beach'));

  expect(onSelectPlace).toHaveBeenCalledWith(FORECAST_PLACE);
  expect(getRequests('POST /locations')).toEqual([]);
});

test('selects the saved location, under its own name, for a result that is saved', async () => {
  const { onSelectPlace } = await renderSearch({
    locations: [{ ...bakerBeach, name: 'Bridge view' }],
  });
  await enterText('Baker');

  fireEvent.press(await screen.findByText('Baker Beach'));

  expect(onSelectPlace).toHaveBeenCalledWith({ ...FORECAST_PLACE, name: 'Bridge view' });
});

test('saves once when Save is pressed twice', async () => {
  const { getRequests } = await renderSearch({ canSave: true });
  await enterText('Baker');
  const saveButton = await screen.findByLabelText('Save Baker Beach');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Saved');
  expect(getRequests('POST /locations').map(({ body }) => body)).toEqual([FORECAST_PLACE]);
});

test('explains a short link instead of searching for it', async () => {
  const { getRequests } = await renderSearch();

  await enterText('https://maps.app.goo.gl/Xy12AbCd');

  expect(screen.getByText(/Short links/)).toBeOnTheScreen();
  expect(getRequests('GET /places')).toEqual([]);
});

test('shows the cause of a failed search', async () => {
  const body = { code: 'provider_unavailable', message: 'Place search is unavailable.' };
  await renderSearch({ searchResponse: { status: 503, body } });

  await enterText('Baker');

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

test('offers the system settings when the location permission is denied', async () => {
  const openAppSettings = jest.fn();
  await renderSearch({
    services: {
      geolocation: { requestPosition: async () => ({ status: 'denied' }) },
      systemSettings: { openAppSettings },
    },
  });

  fireEvent.press(screen.getByText('Use current position'));
  fireEvent.press(await screen.findByText('Settings'));

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('selects the current position', async () => {
  const { onSelectPlace } = await renderSearch();

  fireEvent.press(screen.getByText('Use current position'));

  await waitFor(() =>
    expect(onSelectPlace).toHaveBeenCalledWith({
      ...FORECAST_PLACE,
      name: '37.7936° N, 122.4836° W',
    }),
  );
});

test('ignores a position that arrives after the search has closed', async () => {
  const requestPosition = () =>
    new Promise<PositionResult>(resolve =>
      setTimeout(() => resolve({ status: 'located', position: bakerBeach }), 500),
    );
  const { onSelectPlace } = await renderSearch({ services: { geolocation: { requestPosition } } });
  fireEvent.press(screen.getByText('Use current position'));

  screen.unmount();
  await advanceTimers(1000);

  expect(onSelectPlace).not.toHaveBeenCalled();
});
