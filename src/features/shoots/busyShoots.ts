import type { Shoot } from '../../api/generated';

/**
 * Lists the shoots that `shoot` should not overlap: the other ones of its owner and of the user,
 * unless they are cancelled.
 */
export function listBusyShoots(
  shoots: Shoot[],
  shoot: Pick<Shoot, 'id' | 'ownerId'>,
  userId: string,
): Shoot[] {
  return shoots
    .filter(({ id, status }) => id !== shoot.id && status !== 'cancelled')
    .filter(({ ownerId }) => ownerId === userId || ownerId === shoot.ownerId);
}
