import type { Board } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { SHOOTS_QUERY_KEY } from '../../api/shootsQueryKey';
import { upsertById } from '../../utils/upsertById';
import { boardsQuery } from './hooks/useBoards';

function updateCachedBoards(update: (boards: Board[]) => Board[]): void {
  queryClient.setQueryData(boardsQuery.queryKey, (boards = []) => update(boards));
  void queryClient.invalidateQueries(boardsQuery);
  // Membership decides which shoots the user sees, and who owns them.
  void queryClient.invalidateQueries({ queryKey: SHOOTS_QUERY_KEY });
}

export function storeBoard(board: Board): void {
  updateCachedBoards(boards => upsertById(boards, board));
}

export function evictBoard(boardId: string): void {
  updateCachedBoards(boards => boards.filter(({ id }) => id !== boardId));
}
