import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createBoard, type BoardName } from '../../../api/generated';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { useLoadState } from '../../../hooks/useLoadState';
import { usePaywall } from '../../../hooks/usePaywall';
import type { ScreenProps } from '../../../types/routes';
import { storeBoard } from '../boardCache';
import { BoardNameDialog } from '../components/BoardNameDialog';
import { boardsQuery } from '../hooks/useBoards';
import { BoardsView } from './BoardsScreen.view';

export function BoardsScreen({ navigation }: ScreenProps<'Boards'>) {
  const boardsResult = useQuery(boardsQuery);
  const loadState = useLoadState(boardsResult);
  const isPro = useIsPro();
  const { requirePro, runWithPaywall } = usePaywall();
  const [isCreating, setIsCreating] = useState(false);

  const openBoard = (boardId: string) => navigation.navigate('BoardDetail', { boardId });

  async function handleSubmitName(values: BoardName) {
    const board = await runWithPaywall(() => createBoard(values));
    if (board) {
      storeBoard(board);
      setIsCreating(false);
      openBoard(board.id);
    }
  }

  return (
    <>
      <BoardsView
        {...loadState}
        boards={boardsResult.data}
        isPro={isPro}
        onCreate={async () => setIsCreating(await requirePro('Creating a shared board needs Pro.'))}
        onJoin={() => navigation.navigate('JoinBoard')}
        onOpenBoard={openBoard}
        onBack={navigation.goBack}
      />
      {isCreating && (
        <BoardNameDialog
          title="New board"
          confirmLabel="Create board"
          onSubmit={handleSubmitName}
          onCancel={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
