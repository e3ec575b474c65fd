import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListRow, OptionSheet, type IconComponent } from '../../../../components/ui';
import type { ShootForm } from '../../hooks/useShootForm';
import type { FieldOption } from './fieldOptions';

interface OptionFieldProps {
  control: ShootForm['control'];
  name: 'boardId' | 'shootType';
  title: string;
  icon: IconComponent;
  options: FieldOption[];
  readOnly?: boolean;
}

/** A list row that opens a sheet of options. */
export function OptionField({ control, name, title, icon, options, readOnly }: OptionFieldProps) {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(option => option.value === field.value)?.label ?? 'Unavailable'}
        onPress={readOnly ? undefined : () => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
