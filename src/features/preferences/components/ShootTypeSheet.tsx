import type { ShootType } from '../../../api/generated';
import { SHOOT_TYPE_OPTIONS } from '../../../components/shootTypes';
import { OptionSheet } from '../../../components/ui';

interface ShootTypeSheetProps {
  visible: boolean;
  value: ShootType;
  onSelect: (shootType: ShootType) => void;
  onClose: () => void;
}

export function ShootTypeSheet(props: ShootTypeSheetProps) {
  return (
    <OptionSheet
      title="What do you shoot most?"
      options={Object.values(SHOOT_TYPE_OPTIONS)}
      {...props}
    />
  );
}
