import { waitFor } from '@testing-library/react-native';
import { buildShoot } from '../../../../dev/fixtures/shoots';
import { buildUser } from '../../../../dev/fixtures/user';
import { advanceTimers } from '../../../../dev/testing/advanceTimers';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderHookWithProviders } from '../../../../dev/testing/renderWithProviders';
import { queryClient } from '../../../api/queryClient';
import { useShootSync } from '../hooks/useShootSync';
import { shootListQuery } from '../queries';
import { appendEdit } from '../sync/editQueue';
import { updateQueue } from '../sync/useEditQueueStore';

jest.mock('../../../api/liveUpdates', () => ({
  ...jest.requireActual('../../../api/liveUpdates'),
  startLiveUpdates: jest.fn(),
}));

const LIST_DELAY_MS = 1000;
const shoot = buildShoot();

const getCachedShoots = () => queryClient.getQueryData(shootListQuery.queryKey);

beforeEach(() => {
  jest.useFakeTimers();
  const fields = { title: 'Renamed' };
  const edit = { editId: 'edit', shootId: shoot.id, shootTitle: shoot.title, fields };
  updateQueue(buildUser().id, () => appendEdit([], { ...edit, kind: 'update' }, Date.now()));
  mockServer(({ route }) => {
    if (route === 'GET /shoots') {
      return new Promise(resolve => setTimeout(() => resolve({ body: [shoot] }), LIST_DELAY_MS));
    }
    return route.startsWith('GET') ? 'networkError' : { body: buildShoot(fields) };
  });
  renderHookWithProviders(useShootSync);
});

test('a queued edit does not pass for the whole list while that is loading', async () => {
  await advanceTimers(LIST_DELAY_MS / 2);

  expect(getCachedShoots()).toBeUndefined();
});

test('a queued edit is sent once the list has loaded', async () => {
  await advanceTimers(2 * LIST_DELAY_MS);

  await waitFor(() => expect(getCachedShoots()).toMatchObject([{ title: 'Renamed' }]));
});
