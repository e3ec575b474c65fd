import { viewedShoot } from '../../../../../dev/fixtures/shoots';
import { buildUser } from '../../../../../dev/fixtures/user';
import { applyEdits } from '../applyEdits';
import type { QueuedEdit } from '../editQueue';

test('a member’s notification toggle does not make them the last editor', () => {
  const edit: QueuedEdit = {
    kind: 'update',
    fields: { notifyPreShoot: false },
    editId: 'toggle',
    editedAt: '2027-10-13T08:00:00Z',
    shootId: viewedShoot.id,
    shootTitle: viewedShoot.title,
  };

  const shoots = applyEdits([viewedShoot], [edit], { author: buildUser(), categories: [] });

  expect(shoots).toEqual([{ ...viewedShoot, notifyPreShoot: false, syncState: 'waiting' }]);
});
