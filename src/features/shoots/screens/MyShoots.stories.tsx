import type { Meta, StoryObj } from '@storybook/react-native';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { noop } from '../../../../dev/fixtures/noop';
import {
  buildOutlook,
  listBetterOptions,
  planLimitRefusal,
} from '../../../../dev/fixtures/shootOutlook';
import {
  categories,
  clearShoot,
  distantShoot,
  longNameBoard,
  longNameCategory,
  longNameShoot,
  ownedBoard,
  sarangkot,
  viewedBoard,
  viewedShoot,
  wetShoot,
} from '../../../../dev/fixtures/shoots';
import { DiscardRefusalDialog } from '../components/DiscardRefusalDialog';
import { BoardFilterSheet } from '../components/list/BoardFilterSheet';
import { ShootCard } from '../components/list/ShootCard';
import { RefusalCard } from '../components/RefusalCard';
import { groupShoots } from '../shootColumns';
import type { LocalShoot } from '../sync/applyEdits';
import { MyShootsView } from './MyShootsScreen.view';

const boards = [ownedBoard, viewedBoard, longNameBoard];
const toColumns = (...shoots: LocalShoot[]) => groupShoots(shoots, {}, FORECAST_NOW);

const meta: Meta<typeof MyShootsView> = {
  title: 'Shoots/My Shoots',
  component: MyShootsView,
  args: {
    columns: toColumns(
      wetShoot,
      clearShoot,
      viewedShoot,
      distantShoot,
      { ...clearShoot, id: 'cancelled', title: 'Coastline reel', status: 'cancelled' },
      { ...wetShoot, id: 'done', start: '2027-10-03T05:00:00Z', end: '2027-10-03T09:00:00Z' },
    ),
    columnName: 'upcoming',
    filter: {},
    boards,
    categories,
    isLoaded: true,
    hasShoots: true,
    isOnline: true,
    isRefreshing: false,
    onRetry: noop,
    renderCard: shoot => (
      <ShootCard
        shoot={shoot}
        outlook={buildOutlook(shoot)}
        betterTime={shoot.id === wetShoot.id ? listBetterOptions(shoot, [])[0] : undefined}
        boardName={boards.find(({ id }) => id === shoot.boardId)?.name}
        now={FORECAST_NOW}
        onPress={noop}
      />
    ),
  },
};
export default meta;

type Story = StoryObj<typeof MyShootsView>;

export const Upcoming: Story = {};
export const NothingToday: Story = { args: { columnName: 'today' } };
export const InAnotherZone: Story = {
  args: { columns: toColumns({ ...clearShoot, location: sarangkot }) },
};
export const Done: Story = { args: { columnName: 'done' } };
export const NoMatch: Story = {
  args: { columns: toColumns(), filter: { categoryName: 'Couples' } },
};
export const Empty: Story = { args: { hasShoots: false } };
export const Loading: Story = { args: { hasShoots: false, isLoaded: false } };
export const Failed: Story = {
  args: { ...Loading.args, errorMessage: 'The server took too long to answer. Try again.' },
};
export const RefreshFailed: Story = { args: { errorMessage: Failed.args?.errorMessage } };
export const OfflineWithEdits: Story = {
  args: {
    isOnline: false,
    columns: toColumns({ ...clearShoot, syncState: 'waiting' }, distantShoot),
  },
};
export const RefusedEdit: Story = {
  args: {
    columns: toColumns({ ...clearShoot, syncState: 'refused' }, viewedShoot),
    refusalCards: <RefusalCard refusal={planLimitRefusal} onEdit={noop} />,
  },
};
export const LongNames: Story = {
  args: {
    columns: toColumns(longNameShoot),
    categories: [longNameCategory],
    filter: { boardId: longNameBoard.id },
    refusalCards: (
      <RefusalCard
        refusal={{ ...planLimitRefusal, shootTitle: longNameShoot.title, needsUpgrade: false }}
        onEdit={noop}
      />
    ),
  },
};
export const BoardFilter: Story = {
  render: () => (
    <BoardFilterSheet
      visible
      boards={boards}
      boardId={ownedBoard.id}
      onSelect={noop}
      onClose={noop}
    />
  ),
};
export const DiscardRefusal: Story = {
  render: () => <DiscardRefusalDialog refusal={planLimitRefusal} onCancel={noop} />,
};
