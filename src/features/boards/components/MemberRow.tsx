import { useState } from 'react';
import type { BoardMember, BoardMemberUpdateRole } from '../../../api/generated';
import { ListRow } from '../../../components/ui';
import { ROLE_LABELS } from '../labels';
import { RemoveMemberDialog } from './ConfirmationDialogs';
import { MemberAvatar } from './MemberAvatar';
import { MemberSheet } from './MemberSheet';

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
  const closeOverlay = () => setOverlay(undefined);
  const roleLabel = ROLE_LABELS[member.role];
  return (
    <>
      <ListRow
        title={member.displayName}
        leading={<MemberAvatar member={member} />}
        subtitle={isCurrentUser ? `You · ${roleLabel}` : roleLabel}
        truncate
        onPress={canManage ? () => setOverlay('options') : undefined}
      />
      <MemberSheet
        visible={overlay === 'options'}
        member={member}
        onSetRole={onSetRole}
        onRemove={() => setOverlay('removal')}
        onClose={closeOverlay}
      />
      {overlay === 'removal' && (
        <RemoveMemberDialog member={member} onConfirm={onRemove} onClose={closeOverlay} />
      )}
    </>
  );
}
