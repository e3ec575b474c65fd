import { queryOptions, useQuery } from '@tanstack/react-query';
import { listBoards, type Board } from '../../../api/generated';

const NO_BOARDS: Board[] = [];

export const boardsQuery = queryOptions({
  queryKey: ['boards'],
  queryFn: ({ signal }) => listBoards({ signal }),
});

/** Returns the boards that the user owns or has joined, and none until they have loaded. */
export function useBoards(): Board[] {
  return useQuery(boardsQuery).data ?? NO_BOARDS;
}
