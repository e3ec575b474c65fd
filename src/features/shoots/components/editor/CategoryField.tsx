import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { Category } from '../../../../api/generated';
import { Chip, ChipRow } from '../../../../components/ui';
import type { ShootForm } from '../../hooks/useShootForm';

interface CategoryFieldProps {
  control: ShootForm['control'];
  categories: Category[];
  onCreateCategory: () => void;
}

/** Pressing the selected category clears it. */
export function CategoryField({ control, categories, onCreateCategory }: CategoryFieldProps) {
  const { field } = useController({ control, name: 'categoryId' });
  // The category that the form opened with comes first, or it could be scrolled out of view.
  const [initialId] = useState(field.value);
  const orderedCategories = [
    ...categories.filter(({ id }) => id === initialId),
    ...categories.filter(({ id }) => id !== initialId),
  ];
  const isDeleted = field.value !== null && !categories.some(({ id }) => id === field.value);
  return (
    <ChipRow>
      {isDeleted && <Chip label="Deleted category" selected onPress={() => field.onChange(null)} />}
      {orderedCategories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          selected={id === field.value}
          onPress={() => field.onChange(id === field.value ? null : id)}
        />
      ))}
      <Chip label="New category" icon={Plus} onPress={onCreateCategory} />
    </ChipRow>
  );
}
