import { useQuery } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/errors';
import {
  deleteBoard,
  leaveBoard,
  removeBoardMember,
  renameBoard,
  setBoardMemberRole,
} from '../../../api/generated';
import { showToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLoadState } from '../../../hooks/useLoadState';
import type { ScreenProps } from '../../../types/routes';
import { evictBoard, storeBoard } from '../boardCache';
import { boardsQuery } from '../hooks/useBoards';
import { BoardDetailView } from './BoardDetailScreen.view';

export function BoardDetailScreen({ navigation, route }: ScreenProps<'BoardDetail'>) {
  const { boardId } = route.params;
  const boardsResult = useQuery(boardsQuery);
  const loadState = useLoadState(boardsResult);
  const user = useCurrentUser();

  function closeBoard(message: string) {
    navigation.goBack();
    evictBoard(boardId);
    showToast({ message });
  }

  return (
    <BoardDetailView
      {...loadState}
      board={boardsResult.data?.find(({ id }) => id === boardId)}
      isLoaded={boardsResult.data !== undefined}
      userId={user.id}
      onSetRole={(userId, role) =>
        setBoardMemberRole(boardId, userId, { role }).then(storeBoard, error =>
          showToast({ tone: 'danger', message: getErrorMessage(error) }),
        )
      }
      onRemoveMember={userId => removeBoardMember(boardId, userId).then(storeBoard)}
      onRename={values => renameBoard(boardId, values).then(storeBoard)}
      onDelete={() => deleteBoard(boardId).then(() => closeBoard('Board deleted'))}
      onLeave={() => leaveBoard(boardId).then(() => closeBoard('You left the board'))}
      onViewShoots={() => navigation.popTo('Main', { screen: 'MyShoots', params: { boardId } })}
      onPlanShoot={() => navigation.navigate('ShootEditor', { boardId })}
      onBack={navigation.goBack}
    />
  );
}
