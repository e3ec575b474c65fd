import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useLoadState } from '../../../hooks/useLoadState';
import { useNow } from '../../../hooks/useNow';
import { useSubmission } from '../../../hooks/useSubmission';
import type { MainTabParamList } from '../../../types/routes';
import { useBoards } from '../../boards';
import { useCategories } from '../../categories';
import { ScoredShootCard } from '../components/list/ScoredShootCard';
import { RefusalCard } from '../components/RefusalCard';
import { useRefusals } from '../hooks/useRefusals';
import { useShoots } from '../hooks/useShoots';
import {
  groupShoots,
  listFilterCategories,
  type ColumnName,
  type ShootFilter,
} from '../shootColumns';
import { MyShootsView } from './MyShootsScreen.view';

export function MyShootsScreen({ route }: { route: RouteProp<MainTabParamList, 'MyShoots'> }) {
  const navigation = useNavigation();
  const now = useNow();
  const { shoots, isLoaded, error, refetch } = useShoots();
  const boards = useBoards();
  const ownCategories = useCategories();
  const refusals = useRefusals();
  const refresh = useSubmission(() => refetch());
  const loadState = useLoadState({ error, refetch: refresh.submit });
  const [selectedColumn, setSelectedColumn] = useState<ColumnName>();
  const [selectedFilter, setSelectedFilter] = useState<ShootFilter>({});

  useEffect(() => {
    if (route.params) {
      setSelectedFilter({ boardId: route.params.boardId });
      setSelectedColumn(undefined);
    }
  }, [route.params]);

  const categories = useMemo(
    () => listFilterCategories(ownCategories, shoots),
    [ownCategories, shoots],
  );
  // A filter stops applying once its board or category is gone.
  const filterBoard = boards.find(({ id }) => id === selectedFilter.boardId);
  const boardId = selectedFilter.boardId && filterBoard?.id;
  const categoryName =
    selectedFilter.categoryName &&
    categories.find(({ name }) => name === selectedFilter.categoryName)?.name;
  const columns = useMemo(
    () => groupShoots(shoots, { boardId, categoryName }, now),
    [shoots, boardId, categoryName, now],
  );
  const isOnlyTodayBooked = columns.upcoming.length === 0 && columns.today.length > 0;

  function getEditHandler(shootId: string) {
    const canEdit = shoots.find(({ id }) => id === shootId)?.canEdit;
    return canEdit ? () => navigation.navigate('ShootEditor', { shootId }) : undefined;
  }

  return (
    <MyShootsView
      {...loadState}
      columns={columns}
      columnName={selectedColumn ?? (isOnlyTodayBooked ? 'today' : 'upcoming')}
      filter={{ boardId, categoryName }}
      boards={boards}
      categories={categories}
      isLoaded={isLoaded}
      hasShoots={shoots.length > 0}
      isRefreshing={refresh.isPending}
      refusalCards={refusals.map(refusal => (
        <RefusalCard
          key={refusal.shootId}
          refusal={refusal}
          onEdit={getEditHandler(refusal.shootId)}
        />
      ))}
      renderCard={shoot => (
        <ScoredShootCard
          shoot={shoot}
          allShoots={shoots}
          boardName={boards.find(({ id }) => id === shoot.boardId)?.name}
        />
      )}
      onChangeColumn={setSelectedColumn}
      onChangeFilter={setSelectedFilter}
      onPlanShoot={() =>
        navigation.navigate('ShootEditor', {
          boardId: filterBoard?.role === 'viewer' ? undefined : filterBoard?.id,
        })
      }
      onOpenCategories={() => navigation.navigate('Categories')}
      onOpenBoards={() => navigation.navigate('Boards')}
    />
  );
}
