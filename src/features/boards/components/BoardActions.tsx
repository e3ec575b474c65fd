import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Board, BoardName } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { ListGroup, ListRow } from '../../../components/ui';
import { BoardNameDialog } from './BoardNameDialog';

export interface BoardActionHandlers {
  onRename: (values: BoardName) => Promise<void>;
  onDelete: () => Promise<void>;
  onLeave: () => Promise<void>;
}

export function BoardActions({
  board,
  onRename,
  onDelete,
  onLeave,
}: BoardActionHandlers & { board: Board }) {
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'leave'>();
  const closeDialog = () => setDialog(undefined);
  const ownerName = board.members.find(({ role }) => role === 'owner')?.displayName;

  return (
    <>
      {board.role === 'owner' ? (
        <ListGroup>
          <ListRow
            title="Rename board"
            icon={Pencil}
            accessory="none"
            onPress={() => setDialog('rename')}
          />
          <ListRow
            title="Delete board"
            icon={Trash}
            destructive
            onPress={() => setDialog('delete')}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            title="Leave board"
            icon={LogOut}
            destructive
            onPress={() => setDialog('leave')}
          />
        </ListGroup>
      )}
      {dialog === 'rename' && (
        <BoardNameDialog
          title="Rename board"
          confirmLabel="Rename"
          initialName={board.name}
          onSubmit={values => onRename(values).then(closeDialog)}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmRequestDialog
          title={`Delete “${board.name}”?`}
          message="No shoot is deleted. Each one becomes a personal shoot of its owner, and the other members stop seeing it."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={closeDialog}
        />
      )}
      {dialog === 'leave' && (
        <ConfirmRequestDialog
          title={`Leave “${board.name}”?`}
          message={`You stop seeing its shoots, and your own shoots on it pass to ${ownerName}.`}
          confirmLabel="Leave"
          onConfirm={onLeave}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
