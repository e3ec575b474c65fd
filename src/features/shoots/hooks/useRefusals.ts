import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';
import { usePaywall } from '../../../hooks/usePaywall';
import { isAtShootLimit } from '../planLimit';
import { clearRefusal, discardRefusedEdit } from '../sync/editQueue';
import { updateQueue } from '../sync/useEditQueueStore';
import { useEditQueue, useShoots } from './useShoots';

/** An edit that the server refused. A shoot has one at most. */
export interface Refusal {
  shootId: string;
  shootTitle: string;
  message: string;
  /** Discarding the edit removes the whole shoot, which the server never stored. */
  isNewShoot: boolean;
  /** `retry` opens the Paywall first. */
  needsUpgrade: boolean;
  retry(): void;
  discard(): void;
}

export function useRefusals(): Refusal[] {
  const user = useCurrentUser();
  const { openPaywall } = usePaywall();
  const { shoots } = useShoots();
  const now = useNow();

  return useEditQueue().flatMap(edit => {
    const { shootId, shootTitle, refusal } = edit;
    if (!refusal) {
      return [];
    }
    const message = Object.values(refusal.fields ?? {}).join(' ') || refusal.message;
    const needsUpgrade =
      refusal.code === 'plan_limit' && user.plan === 'free' && isAtShootLimit(user, shoots, now);
    return {
      shootId,
      shootTitle,
      message,
      isNewShoot: edit.kind === 'create',
      needsUpgrade,
      async retry() {
        if (!needsUpgrade || (await openPaywall(message))) {
          updateQueue(user.id, queue => clearRefusal(queue, shootId));
        }
      },
      discard: () => updateQueue(user.id, queue => discardRefusedEdit(queue, edit)),
    };
  });
}
