import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Board, Category } from '../../../../api/generated';
import { Chip, ChipRow, OptionSheet } from '../../../../components/ui';
import type { ShootFilter } from '../../shootColumns';

const ALL_BOARDS = { value: 'all', label: 'All boards' };

export interface ShootFiltersProps {
  filter: ShootFilter;
  boards: Board[];
  categories: Category[];
  onChangeFilter: (filter: ShootFilter) => void;
}

export function ShootFilters({ filter, boards, categories, onChangeFilter }: ShootFiltersProps) {
  const [isChoosingBoard, setIsChoosingBoard] = useState(false);
  const boardOptions = [
    ALL_BOARDS,
    { value: null, label: 'Personal' },
    ...boards.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const selectedBoard = boardOptions.find(({ value }) => value === filter.boardId) ?? ALL_BOARDS;
  const categoryOptions: { categoryName?: string | null; label: string; dotColor?: string }[] = [
    { label: 'All' },
    ...categories.map(({ name, color }) => ({ categoryName: name, label: name, dotColor: color })),
    { categoryName: null, label: 'Uncategorised' },
  ];

  return (
    <>
      <ChipRow>
        {boards.length > 0 && (
          <Chip
            label={selectedBoard.label}
            aria-label={`Board filter, ${selectedBoard.label}`}
            icon={Users}
            trailingIcon={ChevronDown}
            onPress={() => setIsChoosingBoard(true)}
          />
        )}
        {categories.length > 0 &&
          categoryOptions.map(({ categoryName, ...chipProps }, index) => (
            <Chip
              key={index}
              role="radio"
              selected={categoryName === filter.categoryName}
              onPress={() => onChangeFilter({ ...filter, categoryName })}
              {...chipProps}
            />
          ))}
      </ChipRow>
      <OptionSheet
        visible={isChoosingBoard}
        title="Show shoots from"
        options={boardOptions}
        value={selectedBoard.value}
        onSelect={value =>
          onChangeFilter({ ...filter, boardId: value === ALL_BOARDS.value ? undefined : value })
        }
        onClose={() => setIsChoosingBoard(false)}
      />
    </>
  );
}
