import { buildShoot, categories, wetShoot } from '../../../../../dev/fixtures/shoots';
import { applyEdits } from '../applyEdits';
import {
  appendEdit,
  discardRefusedEdit,
  getNextEdit,
  markRefused,
  type QueuedEdit,
  type ShootOperation,
} from '../editQueue';

const REFUSAL = { code: 'validation_failed', message: 'This category no longer exists.' };
const { title, location, start, end } = wetShoot;
const creation: ShootOperation = {
  kind: 'create',
  fields: { title, location, start, end, categoryId: 'deleted' },
};
const renaming: ShootOperation = { kind: 'update', fields: { title: 'Renamed' } };

function appendOperation(queue: QueuedEdit[], operation: ShootOperation, shootId = wetShoot.id) {
  return appendEdit(
    queue,
    { ...operation, editId: `edit-${queue.length}`, shootId, shootTitle: title },
    0,
  );
}

function buildQueue(...operations: ShootOperation[]): QueuedEdit[] {
  return operations.reduce<QueuedEdit[]>(
    (queue, operation) => appendOperation(queue, operation),
    [],
  );
}

const refuseFirstEdit = (queue: QueuedEdit[]) => markRefused(queue, 'edit-0', REFUSAL);

function listShoots(queue: QueuedEdit[], serverShoots = [wetShoot]) {
  return applyEdits(serverShoots, queue, {
    author: { id: 'user', displayName: 'Maya' },
    categories,
  });
}

describe('the queue', () => {
  test('gives each edit a later time, also when the clock has not advanced', () => {
    const times = buildQueue(creation, renaming, renaming).map(edit => Date.parse(edit.editedAt));

    expect(times).toEqual([0, 1, 2]);
  });

  test('replaces a shoot’s edits with its deletion', () => {
    expect(buildQueue(creation, renaming, { kind: 'delete' })).toMatchObject([{ kind: 'delete' }]);
  });

  test('sends a deletion before a creation that needs the deleted shoot’s slot', () => {
    const cancellation: ShootOperation = { kind: 'update', fields: { cancelled: true } };
    const queue = appendOperation(buildQueue(cancellation), creation, 'other');

    expect(appendOperation(queue, { kind: 'delete' })).toMatchObject([
      { kind: 'delete' },
      { kind: 'create' },
    ]);
  });

  test('holds the edits behind a refusal and sends those of other shoots', () => {
    const queue = appendOperation(
      refuseFirstEdit(buildQueue(creation, renaming)),
      renaming,
      'other',
    );

    expect(getNextEdit(queue)?.shootId).toBe('other');
  });

  test('resends a refused edit with the values that fix it', () => {
    const fix: ShootOperation = { kind: 'update', fields: { categoryId: null } };

    const queue = appendOperation(refuseFirstEdit(buildQueue(creation)), fix);

    expect(getNextEdit(queue)).toMatchObject({
      kind: 'create',
      fields: { title, categoryId: null },
    });
  });

  test('keeps later edits when a refused update is discarded', () => {
    const queue = refuseFirstEdit(buildQueue(renaming, renaming));

    expect(discardRefusedEdit(queue, queue[0]!)).toMatchObject([{ editId: 'edit-1' }]);
  });

  test('drops later edits when a refused creation is discarded', () => {
    const queue = refuseFirstEdit(buildQueue(creation, renaming));

    expect(discardRefusedEdit(queue, queue[0]!)).toEqual([]);
  });
});

describe('the shoots that the user sees', () => {
  test('include a queued creation with its later edits', () => {
    expect(listShoots(buildQueue(creation, renaming), [])).toMatchObject([
      { title: 'Renamed', start, ownerId: 'user', canEdit: true, syncState: 'waiting' },
    ]);
  });

  test('keep the server’s changes to fields that the queue does not touch', () => {
    const serverShoot = buildShoot({ notes: 'From another phone' });

    expect(listShoots(buildQueue(renaming), [serverShoot])).toMatchObject([
      { title: 'Renamed', notes: 'From another phone' },
    ]);
  });

  test('lose the server’s score once the time changes', () => {
    const queue = buildQueue({ kind: 'update', fields: { start: '2027-10-14T23:00:00Z', end } });

    expect(listShoots(queue)).toMatchObject([{ lastScore: null, warnings: [], trend: undefined }]);
  });

  test('omit a shoot whose deletion is waiting', () => {
    expect(listShoots(buildQueue({ kind: 'delete' }))).toEqual([]);
  });

  test('include a shoot whose deletion was refused', () => {
    const queue = refuseFirstEdit(buildQueue({ kind: 'delete' }));

    expect(listShoots(queue)).toMatchObject([{ title, syncState: 'refused' }]);
  });

  test('do not revive a shoot that was deleted elsewhere', () => {
    expect(listShoots(buildQueue(renaming), [])).toEqual([]);
  });
});
