import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildShoot } from '../../../../dev/fixtures/shoots';
import { buildUser } from '../../../../dev/fixtures/user';
import { isAtShootLimit } from '../planLimit';
import type { LocalShoot } from '../sync/applyEdits';

const nineShoots = Array.from({ length: 9 }, () => buildShoot());

test.each<[string, Partial<LocalShoot>, boolean]>([
  ['waiting to sync', { syncState: 'waiting' }, true],
  ['refused', { syncState: 'refused' }, false],
  ['cancelled', { status: 'cancelled' }, false],
  ['done', { savedAsDone: true }, false],
  ['another member’s', { ownerId: 'other-user' }, false],
])('decides whether a tenth shoot that is %s fills the Free plan', (_name, overrides, expected) => {
  const shoots = [...nineShoots, buildShoot(overrides)];

  expect(isAtShootLimit(buildUser(), shoots, FORECAST_NOW)).toBe(expected);
});
