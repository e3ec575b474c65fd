import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { OptionSheet } from '../../../components/ui';

const ACTIONS = [
  { value: 'rename', label: 'Rename', icon: Pencil },
  { value: 'moveUp', label: 'Move up', icon: ArrowUp },
  { value: 'moveDown', label: 'Move down', icon: ArrowDown },
  { value: 'delete', label: 'Delete', icon: Trash, destructive: true },
] as const;

export type LocationAction = (typeof ACTIONS)[number]['value'];

/** Returns the actions that apply to the location at `index` of `locationCount`. */
export function listLocationActions(index: number, locationCount: number) {
  return ACTIONS.filter(
    ({ value }) =>
      !(value === 'moveUp' && index === 0) &&
      !(value === 'moveDown' && index === locationCount - 1),
  );
}

interface LocationMenuProps {
  title: string;
  index: number;
  locationCount: number;
  onSelect: (action: LocationAction) => void;
  onClose: () => void;
}

export function LocationMenu({ index, locationCount, ...sheetProps }: LocationMenuProps) {
  return (
    <OptionSheet visible options={listLocationActions(index, locationCount)} {...sheetProps} />
  );
}
