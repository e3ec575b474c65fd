import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../../../api/session';
import { deviceStorage } from '../../../store/storage';
import type { QueuedEdit } from './editQueue';

interface EditQueueState {
  queuesByUserId: Record<string, QueuedEdit[]>;
}

const EMPTY_QUEUE: QueuedEdit[] = [];

const fieldsSchema = z.object({
  title: z.string(),
  location: z.object({ name: z.string(), lat: z.number(), lon: z.number(), timezone: z.string() }),
  start: z.iso.datetime({ offset: true }),
  end: z.iso.datetime({ offset: true }),
});
const editSchema = z
  .object({ editId: z.string(), shootId: z.string(), editedAt: z.iso.datetime() })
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

export const useEditQueueStore = create<EditQueueState>()(
  persist((): EditQueueState => ({ queuesByUserId: {} }), {
    name: 'shootEditQueues',
    storage: createJSONStorage(() => deviceStorage),
    merge: (storedState, currentState) =>
      storedStateSchema.safeParse(storedState).data ?? currentState,
  }),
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
