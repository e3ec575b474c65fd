import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildForecast,
  buildScoredForecast,
  FORECAST_NOW,
  FORECAST_PLACE,
} from '../../../../dev/fixtures/forecast';
import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { buildShoot } from '../../../../dev/fixtures/shoots';
import { buildUser } from '../../../../dev/fixtures/user';
import { advanceTimers } from '../../../../dev/testing/advanceTimers';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { renderHookWithProviders } from '../../../../dev/testing/renderWithProviders';
import { queryClient } from '../../../api/queryClient';
import { getForecastQuery } from '../../../hooks/useForecast';
import { preferencesQuery } from '../../../hooks/usePreferences';
import { useShootForm } from '../hooks/useShootForm';
import { shootListQuery } from '../queries';
import { ShootEditorScreen } from '../screens/ShootEditorScreen';
import { getPrefilledValues, toScheduleFields } from '../shootForm';
import { selectQueue, useEditQueueStore } from '../sync/useEditQueueStore';

const prefill = {
  place: FORECAST_PLACE,
  start: '2027-10-16T13:00-07:00',
  end: '2027-10-16T15:00-07:00',
};

const getQueue = () => selectQueue(useEditQueueStore.getState(), buildUser().id);
const flushUpdates = () => advanceTimers(100);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function renderEditor() {
  queryClient.setQueryData(getForecastQuery(FORECAST_PLACE).queryKey, buildForecast());
  queryClient.setQueryData(preferencesQuery.queryKey, buildUserPreferences());
  renderStack(
    <>
      <TestStack.Screen
        name="ShootEditor"
        component={ShootEditorScreen}
        initialParams={{ prefill }}
      />
      <TestStack.Screen name="ShootDetail">{() => null}</TestStack.Screen>
    </>,
  );
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers({ now: FORECAST_NOW });
  useEditQueueStore.setState({ queuesByUserId: {} });
});

test('a double tap on Save creates one shoot', async () => {
  await renderEditor();

  pressButton('Save');
  pressButton('Save');
  await flushUpdates();

  expect(getQueue()).toMatchObject([
    { kind: 'create', fields: { title: 'Afternoon at Baker Beach' } },
  ]);
});

test('"Use best window" takes the times of that day’s best window', async () => {
  const saturday = buildScoredForecast().days.find(day => day.localDate === '2027-10-16');
  await renderEditor();

  pressButton('Use best window');
  await flushUpdates();
  pressButton('Save');
  await flushUpdates();

  expect(getQueue()).toMatchObject([{ fields: toScheduleFields(saturday!.bestWindow!) }]);
});

test('"Use best window" is not offered once the shoot is in it', async () => {
  await renderEditor();

  pressButton('Use best window');
  await flushUpdates();

  expect(screen.queryByText('Use best window')).toBeNull();
});

test('a new shoot is saved with the user’s current shoot type', async () => {
  await renderEditor();

  pressButton('Save');
  await flushUpdates();

  expect(getQueue()).toMatchObject([{ fields: { shootType: 'landscape' } }]);
});

describe('another shoot from 2 to 4 PM', () => {
  const otherShoot = buildShoot({ start: '2027-10-16T14:00-07:00', end: '2027-10-16T16:00-07:00' });

  test('is named as an overlap', async () => {
    queryClient.setQueryData(shootListQuery.queryKey, [otherShoot]);

    await renderEditor();

    expect(screen.getByText(/^Engagement session, 2.+4.PM$/)).toBeOnTheScreen();
  });

  test.each([
    ['it is cancelled', { status: 'cancelled' }],
    ['another member owns it', { ownerId: 'other-user' }],
  ] as const)('is no overlap when %s', async (_condition, overrides) => {
    queryClient.setQueryData(shootListQuery.queryKey, [{ ...otherShoot, ...overrides }]);

    await renderEditor();

    expect(screen.queryByText('Overlaps another shoot')).toBeNull();
  });
});

test('a user without boards is not asked for one', async () => {
  await renderEditor();

  expect(screen.queryByText('Board')).toBeNull();
});

test('choosing a location in another zone keeps the clock times', async () => {
  const { result } = renderHookWithProviders(() =>
    useShootForm(getPrefilledValues(prefill, FORECAST_NOW)),
  );

  await act(async () =>
    result.current.setPlace({
      name: 'Montauk',
      lat: 41.07,
      lon: -71.86,
      timezone: 'America/New_York',
    }),
  );

  expect(result.current.range.start).toBe(Date.parse('2027-10-16T13:00-04:00'));
});
