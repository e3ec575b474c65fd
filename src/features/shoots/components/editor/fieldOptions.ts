import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { Board, ShootType } from '../../../../api/generated';
import { SHOOT_TYPE_OPTIONS } from '../../../../components/shootTypes';
import type { IconComponent } from '../../../../components/ui';
import { formatMemberCount } from '../../../boards';

export interface FieldOption {
  value: string | null;
  label: string;
  description: string;
  icon: IconComponent;
}

/** `ownerShootType` is undefined for another member's shoot, since members cannot see it. */
export function listShootTypeOptions(ownerShootType: ShootType | undefined): FieldOption[] {
  return [
    ...Object.values(SHOOT_TYPE_OPTIONS).map(option =>
      option.value === ownerShootType
        ? { ...option, description: 'With your preferences' }
        : option,
    ),
    {
      value: null,
      label: ownerShootType ? 'My current type' : 'Owner’s type',
      description: 'Follows Preferences',
      icon: SlidersHorizontal,
    },
  ];
}

export function listBoardOptions(boards: Board[]): FieldOption[] {
  return [
    { value: null, label: 'Personal', description: 'Only you see this shoot', icon: User },
    ...boards.map(board => ({
      value: board.id,
      label: board.name,
      description: formatMemberCount(board),
      icon: Users,
    })),
  ];
}
