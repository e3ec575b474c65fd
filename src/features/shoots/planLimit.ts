import type { User } from '../../api/generated';
import { isShootActive } from '../../domain/shoots';
import type { LocalShoot } from './sync/applyEdits';

/** A shoot with a refused edit is not counted, since the server may not hold it as active. */
export function isAtShootLimit(user: User, shoots: LocalShoot[], now: number): boolean {
  const activeShoots = shoots.filter(
    shoot =>
      shoot.ownerId === user.id && shoot.syncState !== 'refused' && isShootActive(shoot, now),
  );
  return activeShoots.length >= user.limits.activeShoots;
}
