import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { Board } from '../../../../api/generated';
import { SHOOT_TYPE_OPTIONS } from '../../../../components/shootTypes';
import type { IconComponent } from '../../../../components/ui';
import { formatMemberCount } from '../../../boards';

export interface FieldOption {
  value: string | null;
  label: string;
  description: string;
  icon: IconComponent;
}

export function listShootTypeOptions(isOwnShoot: boolean): FieldOption[] {
  return [
    {
      value: null,
      label: isOwnShoot ? 'My preferences' : 'Owner’s preferences',
      description: 'As set in Preferences',
      icon: SlidersHorizontal,
    },
    ...Object.values(SHOOT_TYPE_OPTIONS),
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
