import type { BoardMember, BoardMemberUpdateRole } from '../../../api/generated';
import { Button, OptionSheet } from '../../../components/ui';
import { ROLE_LABELS } from '../labels';

const ROLE_OPTIONS = [
  { value: 'editor', label: ROLE_LABELS.editor, description: 'Adds and changes shoots' },
  { value: 'viewer', label: ROLE_LABELS.viewer, description: 'Sees shoots' },
] as const;

interface MemberSheetProps {
  visible: boolean;
  member: BoardMember;
  onSetRole: (role: BoardMemberUpdateRole) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, onSetRole, onRemove, ...sheetProps }: MemberSheetProps) {
  return (
    <OptionSheet
      {...sheetProps}
      title={member.displayName}
      options={ROLE_OPTIONS}
      value={member.role === 'editor' ? 'editor' : 'viewer'}
      onSelect={onSetRole}
      footer={<Button label="Remove from board" variant="dangerTinted" onPress={onRemove} />}
    />
  );
}
