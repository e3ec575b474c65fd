import type { Board, BoardRole } from '../../api/generated';

export const ROLE_LABELS: Record<BoardRole, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<BoardRole, string> = {
  owner: 'Manages the board',
  editor: 'Adds and changes shoots',
  viewer: 'Sees shoots',
};

export function formatMemberCount({ members }: Board): string {
  return members.length === 1 ? 'Only you so far' : `${members.length} members`;
}
