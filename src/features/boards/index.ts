export { boardsQuery, useBoards } from './hooks/useBoards';
