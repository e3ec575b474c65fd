import type { Units } from '../../../api/generated';
import { OptionSheet } from '../../../components/ui';

export const UNIT_OPTIONS = {
  metric: { value: 'metric', label: 'Metric', description: '°C, km/h, millimetres, metres' },
  imperial: { value: 'imperial', label: 'Imperial', description: '°F, mph, inches, feet' },
} as const;

interface UnitsSheetProps {
  visible: boolean;
  value: Units;
  onSelect: (units: Units) => void;
  onClose: () => void;
}

export function UnitsSheet(props: UnitsSheetProps) {
  return <OptionSheet title="Units" options={Object.values(UNIT_OPTIONS)} {...props} />;
}
