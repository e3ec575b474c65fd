import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { Board, Category } from '../../../../api/generated';
import { Chip, ChipRow } from '../../../../components/ui';
import type { ShootFilter } from '../../shootColumns';
import { BoardFilterSheet, getBoardFilterOption } from './BoardFilterSheet';

export interface ShootFiltersProps {
  filter: ShootFilter;
  boards: Board[];
  categories: Category[];
  onChangeFilter: (filter: ShootFilter) => void;
}

export function ShootFilters({ filter, boards, categories, onChangeFilter }: ShootFiltersProps) {
  const [isChoosingBoard, setIsChoosingBoard] = useState(false);
  const selectedBoard = getBoardFilterOption(boards, filter.boardId);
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
      <BoardFilterSheet
        visible={isChoosingBoard}
        boards={boards}
        boardId={filter.boardId}
        onSelect={boardId => onChangeFilter({ ...filter, boardId })}
        onClose={() => setIsChoosingBoard(false)}
      />
    </>
  );
}
