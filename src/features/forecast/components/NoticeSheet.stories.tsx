import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { HIGH_SURF_NOTICES } from '../../../../dev/fixtures/placeForecast';
import { NoticeSheet } from './NoticeSheet';

const { notices, attributions } = HIGH_SURF_NOTICES;

const meta = {
  title: 'Forecast/Notice',
  component: NoticeSheet,
  args: { notice: notices[0]!, period: 'Until Wed 9 AM', attributions, onClose: noop },
} satisfies Meta<typeof NoticeSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Advisory: Story = {};

export const Severe: Story = {
  args: {
    period: 'From 4 PM until Wed 1 AM',
    notice: {
      ...meta.args.notice,
      event: 'Severe Thunderstorm Warning',
      severity: 'severe',
      description: 'A line of storms is moving east at 30 mph, with\ngusts of 60 mph and hail.',
      instruction: undefined,
    },
  },
};
