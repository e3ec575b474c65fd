import { fakeServices } from '../../dev/fakes';
import { pushPermissionControl } from '../../dev/fakes/push';
import { wetShoot } from '../../dev/fixtures/shoots';
import { buildSession } from '../../dev/fixtures/user';
import { mockServer } from '../../dev/testing/mockServer';
import { registerBackgroundWork } from '../registerBackgroundWork';

const notice = { id: '1', shootId: wetShoot.id, title: 'Down to 42', body: 'Rain rose.' };

const RESPONSE_BODIES: Record<string, unknown> = {
  'GET /notices': { notices: [notice], cursor: 1 },
  'GET /shoots': [wetShoot],
  'GET /notification-settings': { preShoot: true, scoreChange: true },
  'GET /calendar-feed': { filter: { excludedCategoryIds: [], includeUncategorised: true } },
};

test('a background fetch restores the session, shows notices and schedules reminders', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-10-12T22:00:00Z'));
  const schedule = jest.spyOn(fakeServices.push, 'schedule');
  const registerTask = jest.fn<void, [() => Promise<void>]>();
  pushPermissionControl.setValue('granted');
  mockServer(({ route }) => ({ body: RESPONSE_BODIES[route] }));
  registerBackgroundWork({
    ...fakeServices,
    backgroundFetch: { registerTask },
    tokenVault: {
      ...fakeServices.tokenVault,
      readSecret: async () => JSON.stringify(buildSession()),
    },
  });

  await registerTask.mock.lastCall?.[0]();

  expect(schedule.mock.calls.map(([{ kind }]) => kind)).toEqual([
    'scoreChange',
    'reminder',
    'reminder',
  ]);
});
