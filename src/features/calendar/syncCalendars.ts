import { getMe, type CalendarFeedFilter, type Shoot } from '../../api/generated';
import { showToast } from '../../components/ui';
import { hasActivePro } from '../../hooks/useCurrentUser';
import type { Services } from '../../services';
import { setSessionUser, useSessionStore } from '../../store/useSessionStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { reconcileCalendar, removeShootEvents, type CalendarTarget } from './reconcileCalendar';
import { SYNC_PROBLEMS, type SyncProblem } from './syncProblems';
import { getSyncState, updateSyncState } from './syncState';

type CalendarServices = Pick<Services, 'deviceCalendar' | 'push'>;

// Two overlapping runs would each create the event of a new shoot.
const enqueueTask = createTaskQueue();

/** Stores `problem` and tells the user, once for as long as it lasts. */
async function reportProblem({ push }: CalendarServices, userId: string, problem: SyncProblem) {
  if (getSyncState(userId).problem === problem) {
    return;
  }
  updateSyncState(userId, { problem });
  const { title, body } = SYNC_PROBLEMS[problem];
  if ((await push.getPermission()) === 'granted') {
    await push.schedule({ id: `calendarSync:${Date.now()}`, kind: 'calendarSync', title, body });
  } else {
    showToast({ tone: 'warning', message: `${title}. See Calendar Sync in Settings.` });
  }
}

/** A subscription can renew while the app is closed, so an expiry is confirmed with the server. */
async function verifyActivePro(): Promise<boolean> {
  if (hasActivePro(useSessionStore.getState().session?.user)) {
    return true;
  }
  const user = await getMe();
  setSessionUser(user);
  return hasActivePro(user);
}

/** The library writes to the default calendar when it is given one that no longer exists. */
async function dropMissingCalendars(services: CalendarServices, userId: string) {
  const existingIds = (await services.deviceCalendar.listCalendars()).map(({ id }) => id);
  const { calendarIds } = getSyncState(userId);
  if (calendarIds.some(id => !existingIds.includes(id))) {
    updateSyncState(userId, { calendarIds: calendarIds.filter(id => existingIds.includes(id)) });
    await reportProblem(services, userId, 'calendarMissing');
  }
}

async function exportShoots(
  services: CalendarServices,
  userId: string,
  shoots: Shoot[],
  filter: CalendarFeedFilter,
): Promise<SyncProblem | undefined> {
  const { deviceCalendar } = services;
  if (!(await verifyActivePro())) {
    return 'proEnded';
  }
  if ((await deviceCalendar.getPermission()) !== 'granted') {
    updateSyncState(userId, { calendarIds: [] });
    return 'accessRevoked';
  }
  try {
    await dropMissingCalendars(services, userId);
    const results = await Promise.allSettled(
      getSyncState(userId).calendarIds.map(calendarId =>
        reconcileCalendar({ deviceCalendar, calendarId, userId }, shoots, filter),
      ),
    );
    return results.some(({ status }) => status === 'rejected') ? 'writeFailed' : undefined;
  } catch {
    return 'writeFailed';
  }
}

/**
 * Makes the chosen device calendars match `shoots`, the signed-in user's complete list. It never
 * rejects: a failed request leaves the work to the next run, and other problems reach the user.
 */
export async function syncCalendars(
  services: CalendarServices,
  shoots: Shoot[],
  filter: CalendarFeedFilter,
): Promise<void> {
  const userId = useSessionStore.getState().session?.user.id;
  const result = enqueueTask(async () => {
    if (!userId || getSyncState(userId).calendarIds.length === 0) {
      return;
    }
    const newProblem = await exportShoots(services, userId, shoots, filter);
    const { problem } = getSyncState(userId);
    if (newProblem) {
      await reportProblem(services, userId, newProblem);
    } else if (problem === 'proEnded' || problem === 'writeFailed') {
      updateSyncState(userId, { problem: undefined });
    }
  });
  await Promise.allSettled([result]);
}

export function connectCalendar({ userId, calendarId }: CalendarTarget): void {
  const calendarIds = [...new Set([...getSyncState(userId).calendarIds, calendarId])];
  updateSyncState(userId, { calendarIds, problem: undefined });
}

/** Stops exporting to the calendar and removes the shoots' events from it. */
export function disconnectCalendar(target: CalendarTarget): Promise<void> {
  const { userId, calendarId } = target;
  const calendarIds = getSyncState(userId).calendarIds.filter(id => id !== calendarId);
  updateSyncState(userId, { calendarIds, problem: undefined });
  return enqueueTask(() => removeShootEvents(target));
}
