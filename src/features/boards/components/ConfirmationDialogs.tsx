import type { Board, BoardMember } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';

// Names go in the message: the longest ones would fill a small screen as a title.

interface ConfirmationHandlers {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeleteBoardDialog({ board, ...handlers }: ConfirmationHandlers & { board: Board }) {
  return (
    <ConfirmRequestDialog
      {...handlers}
      title="Delete this board?"
      message={`No shoot on “${board.name}” is deleted. Each becomes a personal shoot of its owner, and the other members stop seeing it.`}
      confirmLabel="Delete"
    />
  );
}

export function LeaveBoardDialog({ board, ...handlers }: ConfirmationHandlers & { board: Board }) {
  const ownerName = board.members.find(({ role }) => role === 'owner')?.displayName;
  return (
    <ConfirmRequestDialog
      {...handlers}
      title="Leave this board?"
      message={`You stop seeing “${board.name}”, and your own shoots on it pass to ${ownerName}.`}
      confirmLabel="Leave"
    />
  );
}

export function RemoveMemberDialog({
  member,
  ...handlers
}: ConfirmationHandlers & { member: BoardMember }) {
  return (
    <ConfirmRequestDialog
      {...handlers}
      title="Remove this member?"
      message={`${member.displayName} loses access at once, and their shoots on this board pass to you. The invite code changes.`}
      confirmLabel="Remove member"
    />
  );
}
