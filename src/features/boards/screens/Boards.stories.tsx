import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import {
  largeBoard,
  longNameBoard,
  ownedBoard,
  viewedBoard,
} from '../../../../dev/fixtures/shoots';
import { BoardNameDialog } from '../components/BoardNameDialog';
import { BoardsView } from './BoardsScreen.view';

const meta: Meta<typeof BoardsView> = {
  title: 'Boards/List',
  component: BoardsView,
  args: {
    boards: [ownedBoard, largeBoard, viewedBoard],
    isPro: true,
    isOnline: true,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof BoardsView>;

export const Boards: Story = {};
export const EmptyOnFree: Story = { args: { boards: [], isPro: false } };
export const Loading: Story = { args: { boards: undefined } };
export const Offline: Story = { args: { isOnline: false } };
export const Failed: Story = {
  args: { boards: undefined, errorMessage: 'The server took too long to answer. Try again.' },
};
export const LongName: Story = { args: { boards: [longNameBoard] } };
export const NewBoard: Story = {
  render: () => (
    <BoardNameDialog
      title="New board"
      confirmLabel="Create board"
      onSubmit={async () => {}}
      onCancel={noop}
    />
  ),
};
