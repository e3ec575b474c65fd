import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePaywall } from '../../../hooks/usePaywall';
import { clearRefusal, discardRefusedEdit } from '../sync/editQueue';
import { updateQueue } from '../sync/useEditQueueStore';
import { useEditQueue } from './useShoots';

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

  return useEditQueue().flatMap(edit => {
    const { shootId, shootTitle, refusal } = edit;
    if (!refusal) {
      return [];
    }
    const message = Object.values(refusal.fields ?? {}).join(' ') || refusal.message;
    const needsUpgrade = refusal.code === 'plan_limit' && user.plan === 'free';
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
