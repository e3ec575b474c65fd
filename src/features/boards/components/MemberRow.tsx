import { useState } from 'react';
import type { BoardMember, BoardMemberUpdateRole } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { ListRow, OptionSheet } from '../../../components/ui';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../labels';
import { MemberAvatar } from './MemberAvatar';

const MEMBER_OPTIONS = [
  { value: 'editor', label: ROLE_LABELS.editor, description: ROLE_DESCRIPTIONS.editor },
  { value: 'viewer', label: ROLE_LABELS.viewer, description: ROLE_DESCRIPTIONS.viewer },
  { value: 'remove', label: 'Remove from board', destructive: true },
] as const;

interface MemberRowProps {
  member: BoardMember;
  isCurrentUser: boolean;
  canManage: boolean;
  onSetRole: (role: BoardMemberUpdateRole) => void;
  onRemove: () => Promise<void>;
}

export function MemberRow({
  member,
  isCurrentUser,
  canManage,
  onSetRole,
  onRemove,
}: MemberRowProps) {
  const [overlay, setOverlay] = useState<'options' | 'removal'>();
  const { displayName, role } = member;
  return (
    <>
      <ListRow
        title={isCurrentUser ? `${displayName} (you)` : displayName}
        leading={<MemberAvatar member={member} />}
        subtitle={ROLE_LABELS[role]}
        truncate
        onPress={canManage ? () => setOverlay('options') : undefined}
      />
      <OptionSheet
        visible={overlay === 'options'}
        title={displayName}
        options={MEMBER_OPTIONS}
        value={role === 'editor' ? 'editor' : 'viewer'}
        onSelect={value => (value === 'remove' ? setOverlay('removal') : onSetRole(value))}
        onClose={() => setOverlay(undefined)}
      />
      {overlay === 'removal' && (
        <ConfirmRequestDialog
          title={`Remove ${displayName}?`}
          message="They lose access at once, and their shoots on this board pass to you. The invite code changes."
          confirmLabel="Remove member"
          onConfirm={onRemove}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </>
  );
}
