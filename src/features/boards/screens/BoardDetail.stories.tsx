import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import {
  largeBoard,
  longNameBoard,
  ownedBoard,
  viewedBoard,
} from '../../../../dev/fixtures/shoots';
import { BoardNameDialog } from '../components/BoardNameDialog';
import {
  DeleteBoardDialog,
  LeaveBoardDialog,
  RemoveMemberDialog,
} from '../components/ConfirmationDialogs';
import { MemberSheet } from '../components/MemberSheet';
import { BoardDetailView } from './BoardDetailScreen.view';

const longNameMember = longNameBoard.members[1]!;
const confirmationHandlers = { async onConfirm() {}, onClose: noop };

const meta: Meta<typeof BoardDetailView> = {
  title: 'Boards/Detail',
  component: BoardDetailView,
  args: {
    board: ownedBoard,
    userId: ownedBoard.ownerId,
    isLoaded: true,
    isOnline: true,
    onViewShoots: noop,
    onPlanShoot: noop,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof BoardDetailView>;

export const Owner: Story = {};
export const Editor: Story = { args: { board: largeBoard } };
export const Viewer: Story = { args: { board: viewedBoard } };
export const Removed: Story = { args: { board: undefined } };
export const Offline: Story = { args: { isOnline: false } };
export const LongNames: Story = { args: { board: longNameBoard } };
export const MemberRole: Story = {
  render: () => (
    <MemberSheet visible member={longNameMember} onSetRole={noop} onRemove={noop} onClose={noop} />
  ),
};
export const RemoveMember: Story = {
  render: () => <RemoveMemberDialog member={longNameMember} {...confirmationHandlers} />,
};
export const Rename: Story = {
  render: () => (
    <BoardNameDialog
      title="Rename board"
      confirmLabel="Rename"
      initialName={longNameBoard.name}
      onSubmit={async () => {}}
      onCancel={noop}
    />
  ),
};
export const Delete: Story = {
  render: () => <DeleteBoardDialog board={longNameBoard} {...confirmationHandlers} />,
};
export const Leave: Story = {
  render: () => <LeaveBoardDialog board={viewedBoard} {...confirmationHandlers} />,
};
