import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { bakerBeach } from '../../../dev/fixtures/locations';
import { mockServer } from '../../../dev/testing/mockServer';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { queryClient } from '../../api/queryClient';
import { useSavedLocations } from '../../hooks/useSavedLocations';
import { AppErrorBoundary } from '../AppErrorBoundary';
import { Text } from '../ui';

function LocationNames() {
  const { locations } = useSavedLocations();
  return <Text>{locations.map(({ name }) => name).join()}</Text>;
}

function FailingScreen(): never {
  throw new Error('Render failed.');
}

function cacheMalformedLocations() {
  queryClient.setQueryData(['locations'], [null]);
}

async function launchApp(Child = LocationNames) {
  renderWithProviders(
    <AppErrorBoundary>
      <Child />
    </AppErrorBoundary>,
  );
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  onlineManager.setOnline(true);
  mockServer(() => ({ body: [bakerBeach] }));
});

afterEach(() => jest.restoreAllMocks());

test('the app launches with a malformed cached query', async () => {
  cacheMalformedLocations();

  await launchApp();

  expect(screen.getByText('Baker Beach')).toBeOnTheScreen();
});

test('a launch that fails twice offers Retry', async () => {
  await launchApp(FailingScreen);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Retry recovers from a malformed cached query in a running app', async () => {
  await launchApp();
  cacheMalformedLocations();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Baker Beach')).toBeOnTheScreen();
});

test('an error in a running app keeps the cache while offline', async () => {
  queryClient.setQueryData(['forecast'], 'clear');
  await launchApp();
  onlineManager.setOnline(false);

  cacheMalformedLocations();
  await screen.findByRole('button', { name: 'Retry' });

  expect(queryClient.getQueryData(['forecast'])).toBe('clear');
});
