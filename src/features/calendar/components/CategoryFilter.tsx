import { useTheme } from 'styled-components/native';
import type { CalendarFeedFilter, Category } from '../../../api/generated';
import { UserColorDot } from '../../../components/ColorDot';
import { ListGroup, SwitchRow } from '../../../components/ui';

interface CategoryFilterProps {
  categories: Category[];
  filter: CalendarFeedFilter;
  onChange: (filter: CalendarFeedFilter) => void;
}

export function CategoryFilter({ categories, filter, onChange }: CategoryFilterProps) {
  const { colors } = useTheme();

  function setCategoryIncluded(categoryId: string, isIncluded: boolean) {
    const otherIds = filter.excludedCategoryIds.filter(id => id !== categoryId);
    onChange({ ...filter, excludedCategoryIds: isIncluded ? otherIds : [...otherIds, categoryId] });
  }

  return (
    <ListGroup>
      {categories.map(({ id, name, color }) => (
        <SwitchRow
          key={id}
          leading={<UserColorDot $color={color} $size={12} />}
          title={name}
          value={!filter.excludedCategoryIds.includes(id)}
          onValueChange={isIncluded => setCategoryIncluded(id, isIncluded)}
        />
      ))}
      <SwitchRow
        leading={<UserColorDot $color={colors.track} $size={12} />}
        title="Uncategorised"
        value={filter.includeUncategorised}
        onValueChange={includeUncategorised => onChange({ ...filter, includeUncategorised })}
      />
    </ListGroup>
  );
}
