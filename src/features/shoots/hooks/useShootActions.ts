import { v4 as createUuid } from 'uuid';
import type { Shoot } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import { isShootActive } from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePaywall } from '../../../hooks/usePaywall';
import { isAtShootLimit } from '../planLimit';
import { applyChanges } from '../sync/applyEdits';
import {
  appendEdit,
  type NewShootFields,
  type ShootChanges,
  type ShootOperation,
} from '../sync/editQueue';
import { updateQueue } from '../sync/useEditQueueStore';
import { useShoots } from './useShoots';

/** Edits shoots through the offline queue, so each change shows at once. */
export function useShootActions() {
  const user = useCurrentUser();
  const { shoots } = useShoots();
  const { openPaywall } = usePaywall();

  function enqueueEdit(shootId: string, shootTitle: string, operation: ShootOperation) {
    const edit = { ...operation, editId: createUuid(), shootId, shootTitle };
    updateQueue(user.id, queue => appendEdit(queue, edit, Date.now()));
  }

  /** The server enforces the limit too. Checking first tells the user while the form is open. */
  async function requireActiveSlot(): Promise<boolean> {
    const limit = user.limits.activeShoots;
    if (!isAtShootLimit(user, shoots, Date.now())) {
      return true;
    }
    if (user.plan === 'free') {
      return openPaywall(`The Free plan holds ${limit} active shoots.`);
    }
    showToast({
      tone: 'warning',
      message: `You have ${limit} active shoots. Cancel or delete one to add another.`,
    });
    return false;
  }

  return {
    /** Resolves to false when the plan has no room for the shoot. */
    async createShoot(shootId: string, fields: NewShootFields): Promise<boolean> {
      if (!fields.savedAsDone && !(await requireActiveSlot())) {
        return false;
      }
      enqueueEdit(shootId, fields.title, { kind: 'create', fields });
      return true;
    },

    /** Resolves to false when `fields` reactivate the shoot and the plan has no room for it. */
    async updateShoot(shoot: Shoot, fields: ShootChanges): Promise<boolean> {
      const now = Date.now();
      const isReactivated =
        !isShootActive(shoot, now) && isShootActive(applyChanges(shoot, fields, []), now);
      if (isReactivated && shoot.ownerId === user.id && !(await requireActiveSlot())) {
        return false;
      }
      enqueueEdit(shoot.id, fields.title ?? shoot.title, { kind: 'update', fields });
      return true;
    },

    deleteShoot(shoot: Shoot): void {
      enqueueEdit(shoot.id, shoot.title, { kind: 'delete' });
    },
  };
}
