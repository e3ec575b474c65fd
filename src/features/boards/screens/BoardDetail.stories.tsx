import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { longNameBoard, ownedBoard, viewedBoard } from '../../../../dev/fixtures/shoots';
import { BoardDetailView } from './BoardDetailScreen.view';

const meta: Meta<typeof BoardDetailView> = {
  title: 'Boards/Detail',
  component: BoardDetailView,
  args: {
    board: ownedBoard,
    userId: ownedBoard.ownerId,
    isLoaded: true,
    isOnline: true,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof BoardDetailView>;

export const Owner: Story = {};
export const Viewer: Story = { args: { board: viewedBoard } };
export const Removed: Story = { args: { board: undefined } };
export const Offline: Story = { args: { isOnline: false } };
export const LongNames: Story = { args: { board: longNameBoard } };
