import { z } from 'zod';
import { ShootType } from '../../../api/generated';
import { onSessionEnd } from '../../../api/session';
import { createPersistedStore } from '../../../store/createPersistedStore';
import { placeSchema } from '../../../store/placeSchema';
import type { QueuedEdit } from './editQueue';

interface EditQueueState {
  queuesByUserId: Record<string, QueuedEdit[]>;
}

const EMPTY_QUEUE: QueuedEdit[] = [];

const fieldsSchema = z.object({
  title: z.string(),
  notes: z.string().optional(),
  location: placeSchema,
  start: z.iso.datetime({ offset: true }),
  end: z.iso.datetime({ offset: true }),
  shootType: z.enum(ShootType).nullish(),
});
const editSchema = z
  .object({
    editId: z.string(),
    shootId: z.string(),
    shootTitle: z.string(),
    editedAt: z.iso.datetime(),
    refusal: z.object({ code: z.string(), message: z.string() }).optional(),
  })
  .and(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('create'), fields: fieldsSchema }),
      z.object({ kind: z.literal('update'), fields: fieldsSchema.partial() }),
      z.object({ kind: z.literal('delete') }),
    ]),
  );

function isQueuedEdit(value: unknown): value is QueuedEdit {
  return editSchema.safeParse(value).success;
}

// A corrupt edit is dropped without the edits around it.
const queueSchema = z.array(z.unknown()).transform(values => values.filter(isQueuedEdit));
const storedStateSchema = z.object({ queuesByUserId: z.record(z.string(), queueSchema.catch([])) });

export const useEditQueueStore = createPersistedStore<EditQueueState>(
  'shootEditQueues',
  storedStateSchema,
  { queuesByUserId: {} },
);

export function selectQueue(state: EditQueueState, userId: string): QueuedEdit[] {
  return state.queuesByUserId[userId] ?? EMPTY_QUEUE;
}

export function updateQueue(userId: string, update: (queue: QueuedEdit[]) => QueuedEdit[]): void {
  useEditQueueStore.setState(state => ({
    queuesByUserId: { ...state.queuesByUserId, [userId]: update(selectQueue(state, userId)) },
  }));
}

onSessionEnd(({ userId, reason }) => {
  if (reason === 'signedOut') {
    updateQueue(userId, () => []);
  }
});
