import type { Board, BoardRole } from '../../api/generated';

export const ROLE_LABELS: Record<BoardRole, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export function formatMemberCount({ members }: Board): string {
  return members.length === 1 ? 'Only you so far' : `${members.length} members`;
}
