import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Board, BoardName } from '../../../api/generated';
import { ListGroup, ListRow } from '../../../components/ui';
import { BoardNameDialog } from './BoardNameDialog';
import { DeleteBoardDialog, LeaveBoardDialog } from './ConfirmationDialogs';

export interface BoardActionHandlers {
  onRename: (values: BoardName) => Promise<void>;
  onDelete: () => Promise<void>;
  onLeave: () => Promise<void>;
}

export function BoardActions({
  board,
  disabled,
  onRename,
  onDelete,
  onLeave,
}: BoardActionHandlers & { board: Board; disabled: boolean }) {
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'leave'>();
  const closeDialog = () => setDialog(undefined);

  return (
    <>
      {board.role === 'owner' ? (
        <ListGroup>
          <ListRow
            title="Rename board"
            icon={Pencil}
            accessory="none"
            disabled={disabled}
            onPress={() => setDialog('rename')}
          />
          <ListRow
            title="Delete board"
            icon={Trash}
            destructive
            disabled={disabled}
            onPress={() => setDialog('delete')}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            title="Leave board"
            icon={LogOut}
            destructive
            disabled={disabled}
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
        <DeleteBoardDialog board={board} onConfirm={onDelete} onClose={closeDialog} />
      )}
      {dialog === 'leave' && (
        <LeaveBoardDialog board={board} onConfirm={onLeave} onClose={closeDialog} />
      )}
    </>
  );
}
