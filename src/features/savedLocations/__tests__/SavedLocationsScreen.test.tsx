import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildForecast, FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { bakerBeach, mountTamalpais } from '../../../../dev/fixtures/locations';
import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { mockServer, type MockResponse } from '../../../../dev/testing/mockServer';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import type { GetForecastParams } from '../../../api/generated';
import { SavedLocationsScreen } from '..';

const NO_RESPONSE = new Promise<MockResponse>(() => {});
const forecast = buildForecast();

interface SetupOptions {
  view?: 'list' | 'compare';
  /** The response to every request that changes a location. */
  editResponse?: MockResponse | Promise<MockResponse>;
}

beforeEach(() => jest.useFakeTimers({ now: FORECAST_NOW }));
afterEach(() => jest.useRealTimers());

/** Only the forecast of Baker Beach ever arrives. */
async function renderScreen({ view, editResponse = NO_RESPONSE }: SetupOptions = {}) {
  const requests = mockServer(({ route, params }) => {
    switch (route) {
      case 'GET /locations':
        return { body: [bakerBeach, mountTamalpais] };
      case 'GET /preferences':
        return { body: buildUserPreferences() };
      case 'GET /forecast':
        return (params as GetForecastParams).lat === bakerBeach.lat
          ? { body: forecast }
          : NO_RESPONSE;
      default:
        return editResponse;
    }
  });
  renderStack(
    <TestStack.Screen
      name="SavedLocations"
      component={SavedLocationsScreen}
      initialParams={{ view }}
    />,
  );
  await screen.findByText('Sample data');
  return requests;
}

function performAction(locationName: string, actionName: string) {
  fireEvent(screen.getByText(locationName), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getListedNames(): string[] {
  return screen
    .getAllByText(/^(Baker Beach|Mount Tamalpais)$/)
    .flatMap(text => text.props.children);
}

test('lists a location with today’s best window', async () => {
  await renderScreen();

  expect(screen.getByText('Best 5 – 7 PM')).toBeOnTheScreen();
});

test('Compare draws a row while another is still loading', async () => {
  await renderScreen({ view: 'compare' });

  expect(screen.getAllByLabelText(/^Baker Beach, .*: score/)).toHaveLength(7);
  expect(screen.getByLabelText('Loading Mount Tamalpais')).toBeOnTheScreen();
});

test.each(['list', 'compare'] as const)(
  'pulling down the %s view reloads the locations',
  async view => {
    const requests = await renderScreen({ view });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(() =>
      expect(requests.filter(({ route }) => route === 'GET /locations')).toHaveLength(2),
    );
  },
);

test('an accessibility action moves a location before the server answers', async () => {
  const requests = await renderScreen();

  performAction('Baker Beach', 'moveDown');

  await waitFor(() => expect(getListedNames()).toEqual(['Mount Tamalpais', 'Baker Beach']));
  expect(requests.at(-1)).toMatchObject({
    route: 'PUT /locations/order',
    body: { ids: [mountTamalpais.id, bakerBeach.id] },
  });
});

test('restores the order when a move fails without a connection', async () => {
  await renderScreen();
  mockServer(() => new Promise(resolve => setTimeout(() => resolve('networkError'), 300)));

  performAction('Mount Tamalpais', 'moveUp');

  await waitFor(() => expect(getListedNames()).toEqual(['Mount Tamalpais', 'Baker Beach']));
  await waitFor(() => expect(getListedNames()).toEqual(['Baker Beach', 'Mount Tamalpais']));
});

test('refuses a blank name', async () => {
  await renderScreen();
  performAction('Baker Beach', 'rename');

  fireEvent.changeText(screen.getByLabelText('Name'), '   ');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('keeps the typed name when the rename fails', async () => {
  await renderScreen({ editResponse: 'networkError' });
  performAction('Baker Beach', 'rename');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Bridge view');
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bridge view');
});

test('removes a location that another phone has already deleted', async () => {
  await renderScreen({ editResponse: { status: 404 } });
  performAction('Baker Beach', 'delete');

  fireEvent.press(screen.getByText('Delete'));

  await waitFor(() => expect(getListedNames()).toEqual(['Mount Tamalpais']));
});
