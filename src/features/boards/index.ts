export { boardsQuery, useBoards } from './hooks/useBoards';
export { findLinkedInviteCode } from './inviteCode';
export { formatMemberCount } from './labels';
export { BoardDetailScreen } from './screens/BoardDetailScreen';
export { BoardsScreen } from './screens/BoardsScreen';
export { JoinBoardScreen } from './screens/JoinBoardScreen';
