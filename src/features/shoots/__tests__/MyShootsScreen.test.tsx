import '@shopify/flash-list/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildShoot, clearShoot, wetShoot } from '../../../../dev/fixtures/shoots';
import { advanceTimers } from '../../../../dev/testing/advanceTimers';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { Shoot } from '../../../api/generated';
import { MINUTE_MS } from '../../../domain/time';
import { MyShootsScreen } from '../screens/MyShootsScreen';
import { updateQueue } from '../sync/useEditQueueStore';

async function renderScreen(shoots: Shoot[]) {
  const requests = mockServer(({ route }) =>
    route === 'GET /shoots' ? { body: shoots } : 'networkError',
  );
  renderWithProviders(<MyShootsScreen route={{ key: 'MyShoots', name: 'MyShoots' }} />);
  // The first advance loads the list, and the second settles the queries of its cards.
  await advanceTimers(100);
  await advanceTimers(100);
  return requests;
}

beforeEach(() => {
  jest.useFakeTimers({ now: FORECAST_NOW });
  updateQueue(wetShoot.ownerId, () => []);
});

test('mounts and scores only the visible cards of 500 shoots', async () => {
  const shoots = Array.from({ length: 500 }, (_, index) =>
    buildShoot({ id: `${index}`, location: { ...wetShoot.location, lat: index / 10 } }),
  );

  const requests = await renderScreen(shoots);

  // FlashList's test layout fits nine cards, and it draws a few more ahead.
  const cardCount = screen.getAllByText('Engagement session').length;
  expect(screen.getByRole('tab', { name: 'Upcoming 500' })).toBeOnTheScreen();
  expect(cardCount).toBeLessThanOrEqual(16);
  expect(requests.filter(({ route }) => route === 'GET /forecast')).toHaveLength(cardCount);
});

test('moves a shoot to Today when midnight passes at its location', async () => {
  jest.setSystemTime(Date.parse('2027-10-13T23:59-07:00'));
  await renderScreen([wetShoot]);
  expect(screen.getByRole('tab', { name: 'Today 0' })).toBeOnTheScreen();

  await advanceTimers(MINUTE_MS);

  expect(screen.getByRole('tab', { name: 'Today 1' })).toBeSelected();
});

test('filters by the category of another member’s shoot', async () => {
  await renderScreen([wetShoot, { ...clearShoot, ownerId: 'other-user' }]);

  fireEvent.press(screen.getByRole('radio', { name: 'Brand' }));
  await advanceTimers(100);

  expect(screen.getByText('Autumn lookbook')).toBeOnTheScreen();
  expect(screen.queryByText('Engagement session')).toBeNull();
});

test('shows a refused edit of a shoot that is no longer listed, until it is discarded', async () => {
  updateQueue(wetShoot.ownerId, () => [
    {
      kind: 'update',
      fields: { notes: 'North lot' },
      editId: 'edit',
      editedAt: '2027-10-12T20:00:00Z',
      shootId: 'removed',
      shootTitle: 'Ridge elopement',
      refusal: { code: 'not_found', message: 'This shoot was not found.' },
    },
  ]);
  await renderScreen([]);
  expect(screen.getByRole('alert')).toHaveTextContent(/Ridge elopement.*was not found/);

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

  expect(screen.queryByRole('alert')).toBeNull();
});
