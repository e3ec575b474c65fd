import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { Chip, OptionSheet } from '../../../components/ui';
import type { LightFilter } from '../dayCells';

const OPTIONS = {
  any: { value: 'any', label: 'Any light', description: 'Each day’s best score', icon: SunMoon },
  sunrise: {
    value: 'sunrise',
    label: 'Sunrise',
    description: 'Morning blue and golden hour',
    icon: Sunrise,
  },
  sunset: {
    value: 'sunset',
    label: 'Sunset',
    description: 'Evening golden and blue hour',
    icon: Sunset,
  },
  night: {
    value: 'night',
    label: 'Night',
    description: 'From dusk until the next dawn',
    icon: MoonStar,
  },
} as const;

interface LightFilterChipProps {
  filter: LightFilter;
  onChange: (filter: LightFilter) => void;
}

export function LightFilterSheet({
  filter,
  onChange,
  onClose,
}: LightFilterChipProps & { onClose: () => void }) {
  return (
    <OptionSheet
      visible
      title="Compare by"
      options={Object.values(OPTIONS)}
      value={filter}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

export function LightFilterChip({ filter, onChange }: LightFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = OPTIONS[filter];
  return (
    <>
      <Chip
        label={label}
        aria-label={`Compare by: ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LightFilterSheet filter={filter} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
