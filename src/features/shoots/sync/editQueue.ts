import type { ErrorBody, Place, ShootEdit } from '../../../api/generated';

export type ShootChanges = Omit<ShootEdit, 'editId' | 'editedAt'>;

export type NewShootFields = ShootChanges & {
  title: string;
  location: Place;
  start: string;
  end: string;
};

export type ShootOperation =
  | { kind: 'create'; fields: NewShootFields }
  | { kind: 'update'; fields: ShootChanges }
  | { kind: 'delete' };

export type NewEdit = ShootOperation & {
  /** Kept across retries, so that the server can recognise a replay. */
  editId: string;
  shootId: string;
  /** Names the shoot beside a refusal, also when the user has lost access to it. */
  shootTitle: string;
};

export type QueuedEdit = NewEdit & {
  editedAt: string;
  /** The server's reason for refusing the edit. */
  refusal?: ErrorBody;
};

/** Edit times increase strictly, so edits keep their order when the phone's clock is set back. */
function getNextEditTime(queue: QueuedEdit[], now: number): string {
  const lastEdit = queue.at(-1);
  return new Date(lastEdit ? Math.max(now, Date.parse(lastEdit.editedAt) + 1) : now).toISOString();
}

function amendEdit<Edit extends QueuedEdit>(edit: Edit, fields: ShootChanges): Edit[] {
  // Editing a shoot withdraws its refused deletion.
  return edit.kind === 'delete'
    ? []
    : [{ ...edit, fields: { ...edit.fields, ...fields }, refusal: undefined }];
}

/**
 * Appends `newEdit`. A deletion replaces the shoot's other edits. An edit of a shoot that has a
 * refusal is its fix: the values replace those of the blocked edits, which are then sent again.
 */
export function appendEdit(queue: QueuedEdit[], newEdit: NewEdit, now: number): QueuedEdit[] {
  const { shootId } = newEdit;
  const queuedEdit = { ...newEdit, editedAt: getNextEditTime(queue, now) };
  if (newEdit.kind === 'delete') {
    // It goes first: a creation behind a replaced cancellation needs the plan's freed slot.
    return [queuedEdit, ...discardShootEdits(queue, shootId)];
  }
  const isBlocked = queue.some(edit => edit.shootId === shootId && edit.refusal);
  const earlierEdits = isBlocked
    ? queue.flatMap(edit => (edit.shootId === shootId ? amendEdit(edit, newEdit.fields) : [edit]))
    : queue;
  return [...earlierEdits, queuedEdit];
}

/** Returns the oldest edit that can be sent. A refusal blocks later edits of its own shoot only. */
export function getNextEdit(queue: QueuedEdit[]): QueuedEdit | undefined {
  const blockedShootIds = new Set(queue.filter(edit => edit.refusal).map(edit => edit.shootId));
  return queue.find(edit => !blockedShootIds.has(edit.shootId));
}

export function removeEdit(queue: QueuedEdit[], editId: string): QueuedEdit[] {
  return queue.filter(edit => edit.editId !== editId);
}

export function markRefused(queue: QueuedEdit[], editId: string, refusal: ErrorBody): QueuedEdit[] {
  return queue.map(edit => (edit.editId === editId ? { ...edit, refusal } : edit));
}

export function clearRefusal(queue: QueuedEdit[], shootId: string): QueuedEdit[] {
  return queue.map(edit => (edit.shootId === shootId ? { ...edit, refusal: undefined } : edit));
}

export function discardShootEdits(queue: QueuedEdit[], shootId: string): QueuedEdit[] {
  return queue.filter(edit => edit.shootId !== shootId);
}

/** Later edits of the shoot are kept, unless `refusedEdit` is the creation that they depend on. */
export function discardRefusedEdit(queue: QueuedEdit[], refusedEdit: QueuedEdit): QueuedEdit[] {
  return refusedEdit.kind === 'create'
    ? discardShootEdits(queue, refusedEdit.shootId)
    : removeEdit(queue, refusedEdit.editId);
}
