import type { Meta, StoryObj } from '@storybook/react-native';
import { TROMSO } from '../../../../dev/fixtures/aurora';
import { buildClimate, MOAB, REYKJAVIK } from '../../../../dev/fixtures/climate';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildTool } from '../../../../dev/fixtures/tools';
import { SeasonalPlannerView } from './SeasonalPlannerScreen.view';

function buildLoadedTool(place = MOAB, data = buildClimate()) {
  return buildTool('SeasonalPlanner', { status: 'loaded', place, data });
}

const meta = {
  title: 'Tools/Seasonal Planner',
  component: SeasonalPlannerView,
  args: {
    tool: buildLoadedTool(),
    now: FORECAST_NOW,
    metricName: 'clear',
    onSelectMetric: noop,
    onSelectMonth: noop,
  },
} satisfies Meta<typeof SeasonalPlannerView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const ClearDays: Story = {};

export const Temperature: Story = { args: { metricName: 'temperature', selectedMonth: 1 } };

export const PolarNightEnds: Story = {
  args: { tool: buildLoadedTool(TROMSO), metricName: 'daylight', selectedMonth: 1 },
};

export const SunsetAfterMidnight: Story = {
  args: { tool: buildLoadedTool(REYKJAVIK), metricName: 'rain', selectedMonth: 6 },
};

export const MissingValues: Story = {
  args: { tool: buildLoadedTool(MOAB, buildClimate({ clearDayPercent: null })) },
};

export const OfflineWithLongName: Story = {
  args: {
    tool: buildTool('SeasonalPlanner', {
      status: 'loaded',
      place: { ...MOAB, name: LONG_TEXT.placeName },
      data: buildClimate(),
      refreshFailure: 'offline',
    }),
    selectedMonth: 9,
  },
};

export const Loading: Story = {
  args: { tool: buildTool('SeasonalPlanner', { status: 'loading', place: MOAB }) },
};

export const Failed: Story = {
  args: {
    tool: buildTool('SeasonalPlanner', {
      status: 'error',
      place: MOAB,
      message: 'The server took too long to answer. Try again.',
    }),
  },
};

export const Offline: Story = {
  args: { tool: buildTool('SeasonalPlanner', { status: 'offline', place: MOAB }) },
};

export const Locked: Story = { args: { tool: buildTool('SeasonalPlanner', { status: 'locked' }) } };

export const NoPlace: Story = {
  args: { tool: buildTool('SeasonalPlanner', { status: 'noPlace' }) },
};
