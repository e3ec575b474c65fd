// Runs the app's edit queue on several simulated devices against the real server, without a browser.
import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';
import { deleteShoot, listShoots, type Shoot } from '../src/api/generated';
import { httpClient } from '../src/api/httpClient';
import { findEndError, toTimeRange } from '../src/domain/shoots';
import { DAY_MS, HOUR_MS } from '../src/domain/time';
import { applyEdits } from '../src/features/shoots/sync/applyEdits';
import { drainQueue, type Replica } from '../src/features/shoots/sync/drainQueue';
import {
  appendEdit,
  type QueuedEdit,
  type ShootOperation,
} from '../src/features/shoots/sync/editQueue';
import { SMITH_ROCK } from './support/shoots';
import { createAccount, expect, test } from './support';

const DEVICE_COUNT = 3;
const SHOOT_COUNT = 2;
const STEP_MS = 1000;
/** Beyond the forecast, so that no edit waits for a score. */
const FIRST_START = Math.ceil(Date.now() / DAY_MS + 60) * DAY_MS;

type Fault = 'none' | 'requestLost' | 'responseLost';

const defaultAdapter = httpClient.defaults.adapter;
const sendOverHttp = axios.getAdapter('http');
const network = { faults: [] as Fault[], requests: [] as InternalAxiosRequestConfig[] };

class Device implements Replica {
  queue: QueuedEdit[] = [];
  serverShoots: Shoot[] = [];

  getQueue() {
    return this.queue;
  }

  updateQueue(update: (queue: QueuedEdit[]) => QueuedEdit[]) {
    // The queue is stored as JSON, so each update also stands for a restart.
    this.queue = JSON.parse(JSON.stringify(update(this.queue)));
  }

  storeShoot(shootId: string, shoot: Shoot | null) {
    this.serverShoots = this.serverShoots.filter(({ id }) => id !== shootId).concat(shoot ?? []);
  }

  listVisibleShoots() {
    const author = { id: 'user', displayName: 'User' };
    return applyEdits(this.serverShoots, this.queue, { author, categories: [] });
  }
}

function buildSchedule(startHour: number, durationHours: number) {
  const toInstant = (hour: number) => new Date(FIRST_START + hour * HOUR_MS).toISOString();
  return { start: toInstant(startHour), end: toInstant(startHour + durationHours) };
}

const arbitraryText = fc.stringMatching(/^[a-z]{6}$/);
const arbitraryChanges = fc
  .record(
    {
      title: arbitraryText,
      notes: arbitraryText,
      cancelled: fc.boolean(),
      location: arbitraryText.map(name => ({ ...SMITH_ROCK, name })),
      schedule: fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 24 })),
    },
    { requiredKeys: [] },
  )
  .map(({ schedule, ...fields }) => ({ ...fields, ...(schedule && buildSchedule(...schedule)) }));
const arbitraryOperation = fc.oneof(
  { weight: 20, arbitrary: fc.record({ kind: fc.constant('update'), fields: arbitraryChanges }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('delete') }) },
);
const arbitraryAction = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      shootIndex: fc.nat(SHOOT_COUNT - 1),
      operation: arbitraryOperation,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      faults: fc.array(fc.constantFrom<Fault>('none', 'requestLost', 'responseLost'), {
        maxLength: 2,
      }),
    }),
  },
  fc.record({ type: fc.constant('deliverLate'), requestIndex: fc.nat() }),
);
const arbitrarySteps = fc.array(
  fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action: arbitraryAction }),
  { maxLength: 60, size: 'max' },
);

type Steps = typeof arbitrarySteps extends fc.Arbitrary<infer Value> ? Value : never;

function summarizeShoots(shoots: Shoot[]) {
  return Object.fromEntries(
    shoots.map(({ id, title, notes, location, status, start, end }) => [
      id,
      {
        title,
        notes,
        location,
        cancelled: status === 'cancelled',
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
      },
    ]),
  );
}

/** Plays `steps`, then lets every device finish syncing. Returns the edits that users made. */
async function runScenario(steps: Steps, clockOffsetsMs: number[]) {
  const devices = clockOffsetsMs.map(() => new Device());
  const shootIds = Array.from({ length: SHOOT_COUNT }, () => randomUUID());
  const edits: QueuedEdit[] = [];
  const startTime = Date.now();
  network.requests = [];

  for (const [stepIndex, { deviceIndex, action }] of steps.entries()) {
    const device = devices[deviceIndex]!;
    if (action.type === 'edit') {
      const shootId = shootIds[action.shootIndex]!;
      const isNew = !edits.some(edit => edit.shootId === shootId);
      if (isNew || device.listVisibleShoots().some(({ id }) => id === shootId)) {
        const fields = { title: 'New', location: SMITH_ROCK, ...buildSchedule(0, 2) };
        const operation: ShootOperation = isNew ? { kind: 'create', fields } : action.operation;
        const edit = { ...operation, editId: randomUUID(), shootId, shootTitle: '' };
        const now = startTime + clockOffsetsMs[deviceIndex]! + stepIndex * STEP_MS;
        device.updateQueue(queue => appendEdit(queue, edit, now));
        edits.push(device.queue.find(({ editId }) => editId === edit.editId)!);
      }
    } else if (action.type === 'sync') {
      network.faults = [...action.faults];
      await drainQueue(device);
      device.serverShoots = await listShoots();
    } else if (network.requests.length > 0) {
      const request = network.requests[action.requestIndex % network.requests.length]!;
      await sendOverHttp({ ...request, validateStatus: status => status < 500 });
    }
  }

  network.faults = [];
  await Promise.all(devices.map(drainQueue));
  const serverShoots = await listShoots();
  for (const device of devices) {
    device.serverShoots = serverShoots;
  }
  await Promise.all(serverShoots.map(({ id }) => deleteShoot(id)));
  return { devices, edits, serverShoots };
}

/** The expected outcome of `edits`, which are in the order that users made them. */
function mergeInOrder(edits: QueuedEdit[]) {
  const deletedIds = edits.filter(edit => edit.kind === 'delete').map(edit => edit.shootId);
  const shootsById: Record<string, object> = {};
  for (const edit of edits) {
    if (edit.kind !== 'delete' && !deletedIds.includes(edit.shootId)) {
      const shoot = shootsById[edit.shootId] ?? { notes: '', cancelled: false };
      shootsById[edit.shootId] = { ...shoot, ...edit.fields };
    }
  }
  return shootsById;
}

test.beforeEach(async () => {
  const { session, requestOptions } = await createAccount();
  httpClient.defaults.adapter = async request => {
    request.baseURL = requestOptions.baseURL;
    request.headers.Authorization = `Bearer ${session.accessToken}`;
    if (request.method === 'get') {
      return sendOverHttp(request);
    }
    network.requests.push(request);
    const fault = network.faults.shift() ?? 'none';
    if (fault === 'none') {
      return sendOverHttp(request);
    }
    if (fault === 'responseLost') {
      await Promise.allSettled([sendOverHttp(request)]);
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };
});

test.afterEach(() => {
  httpClient.defaults.adapter = defaultAdapter;
});

test('each field keeps its latest edit, however requests are lost, repeated or reordered', async () => {
  // Clocks in the past keep the server from capping the edit times.
  const equalClockOffsetsMs = Array.from({ length: DEVICE_COUNT }, () => -HOUR_MS);
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async steps => {
      const { edits, serverShoots } = await runScenario(steps, equalClockOffsetsMs);

      expect(summarizeShoots(serverShoots)).toEqual(mergeInOrder(edits));
    }),
    { seed: 20271014, numRuns: 60 },
  );
});

test('devices with wrong clocks still converge on valid shoots', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async steps => {
      const { devices, serverShoots } = await runScenario(steps, [-DAY_MS, 0, DAY_MS]);

      for (const device of devices) {
        expect(device.queue).toEqual([]);
        expect(device.listVisibleShoots()).toEqual(serverShoots);
      }
      expect(serverShoots.filter(shoot => findEndError(toTimeRange(shoot)))).toEqual([]);
    }),
    { seed: 20271015, numRuns: 30 },
  );
});
