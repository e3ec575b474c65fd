import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { PendingList } from '../../../components/PendingList';
import {
  Banner,
  EmptyState,
  IconButton,
  RefreshControl,
  Row,
  Screen,
  ScreenHeader,
  UnderlineTabs,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import { ShootCardsSkeleton } from '../components/list/ShootCardsSkeleton';
import { ShootFilters, type ShootFiltersProps } from '../components/list/ShootFilters';
import type { ColumnName } from '../shootColumns';
import type { LocalShoot } from '../sync/applyEdits';
import { CardCell, HeaderSurface, ListHeader, listStyles } from './MyShootsScreen.styles';

const COLUMN_NAMES = ['upcoming', 'today', 'done'] as const;

const COLUMN_COPY = {
  upcoming: {
    label: 'Upcoming',
    title: 'Nothing coming up',
    message: 'The next good light is a tap away.',
  },
  today: {
    label: 'Today',
    title: 'No shoots today',
    message: 'A shoot moves here at midnight on its day.',
  },
  done: {
    label: 'Done',
    title: 'Nothing wrapped yet',
    message: 'Finished and cancelled shoots are kept here.',
  },
};

interface MyShootsViewProps extends LoadState, ShootFiltersProps {
  columns: Record<ColumnName, LocalShoot[]>;
  columnName: ColumnName;
  isLoaded: boolean;
  /** Whether the user has any shoot, whatever the filter. */
  hasShoots: boolean;
  isRefreshing: boolean;
  refusalCards: ReactNode;
  renderCard: (shoot: LocalShoot) => ReactNode;
  onChangeColumn: (columnName: ColumnName) => void;
  onPlanShoot: () => void;
  onOpenCategories: () => void;
  onOpenBoards: () => void;
}

function Header(props: MyShootsViewProps) {
  return (
    <HeaderSurface $hasTabs={props.hasShoots}>
      <ScreenHeader
        large
        title="My Shoots"
        right={
          <Row gap="xs">
            <IconButton icon={Tags} label="Categories" onPress={props.onOpenCategories} />
            <IconButton icon={Users} label="Shared Boards" onPress={props.onOpenBoards} />
            <IconButton icon={Plus} label="New shoot" variant="solid" onPress={props.onPlanShoot} />
          </Row>
        }
      />
      {props.hasShoots && (
        <UnderlineTabs
          options={COLUMN_NAMES.map(value => ({
            value,
            label: `${COLUMN_COPY[value].label} ${props.columns[value].length}`,
          }))}
          value={props.columnName}
          onChange={props.onChangeColumn}
        />
      )}
    </HeaderSurface>
  );
}

function ConnectionBanner({ isOnline, errorMessage, onRetry }: LoadState) {
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon={WifiOff}
        title="Offline"
        message="Changes sync when you reconnect."
      />
    );
  }
  return errorMessage ? (
    <Banner
      tone="warning"
      title="Couldn’t refresh your shoots"
      message={errorMessage}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}

function EmptyColumn(props: MyShootsViewProps) {
  const { columnName, filter, boards, onChangeFilter, onPlanShoot } = props;
  const { title, message } = COLUMN_COPY[columnName];
  const isViewOnly = boards.some(({ id, role }) => id === filter.boardId && role === 'viewer');
  // Planning is offered only when the new shoot, which takes the filter's board, would match.
  return filter.categoryName === undefined && !isViewOnly ? (
    <EmptyState
      icon={Camera}
      title={title}
      message={message}
      action={{ label: 'Plan a shoot', onPress: onPlanShoot }}
    />
  ) : (
    <EmptyState
      icon={ListFilter}
      sky="blue"
      title="No shoots match"
      message="Try another tab, or show everything."
      action={{ label: 'Clear filters', onPress: () => onChangeFilter({}) }}
    />
  );
}

export function MyShootsView(props: MyShootsViewProps) {
  const { columns, columnName, refusalCards, renderCard } = props;
  if (!props.hasShoots) {
    return (
      <Screen
        header={<Header {...props} />}
        refreshing={props.isRefreshing}
        onRefresh={props.onRetry}
      >
        {refusalCards}
        {props.isLoaded ? (
          <EmptyState
            icon={Camera}
            title="No shoots yet"
            message="Sunslate watches each shoot’s weather and finds a better time if it turns."
            action={{ label: 'Plan a shoot', onPress: props.onPlanShoot }}
          />
        ) : (
          <PendingList subject="shoots" skeleton={<ShootCardsSkeleton />} {...props} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={<Header {...props} />} scroll={false} padded={false}>
      <FlashList
        key={columnName}
        data={columns[columnName]}
        keyExtractor={shoot => shoot.id}
        renderItem={({ item }) => <CardCell>{renderCard(item)}</CardCell>}
        ListHeaderComponent={
          <ListHeader gap="sm">
            <ConnectionBanner {...props} />
            {refusalCards}
            <ShootFilters {...props} />
          </ListHeader>
        }
        ListEmptyComponent={<EmptyColumn {...props} />}
        contentContainerStyle={listStyles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl refreshing={props.isRefreshing} onRefresh={props.onRetry} />
        }
      />
    </Screen>
  );
}
