import type { Board } from '../../../../api/generated';
import { OptionSheet } from '../../../../components/ui';
import type { ShootFilter } from '../../shootColumns';

const ALL_BOARDS = { value: 'all', label: 'All boards' };

function listOptions(boards: Board[]) {
  return [
    ALL_BOARDS,
    { value: null, label: 'Personal' },
    ...boards.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function getBoardFilterOption(boards: Board[], boardId: ShootFilter['boardId']) {
  return listOptions(boards).find(({ value }) => value === boardId) ?? ALL_BOARDS;
}

interface BoardFilterSheetProps {
  visible: boolean;
  boards: Board[];
  boardId: ShootFilter['boardId'];
  onSelect: (boardId: ShootFilter['boardId']) => void;
  onClose: () => void;
}

export function BoardFilterSheet({
  boards,
  boardId,
  onSelect,
  ...sheetProps
}: BoardFilterSheetProps) {
  return (
    <OptionSheet
      {...sheetProps}
      title="Show shoots from"
      options={listOptions(boards)}
      value={getBoardFilterOption(boards, boardId).value}
      onSelect={value => onSelect(value === ALL_BOARDS.value ? undefined : value)}
    />
  );
}
