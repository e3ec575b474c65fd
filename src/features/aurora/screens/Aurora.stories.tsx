import type { Meta, StoryObj } from '@storybook/react-native';
import {
  AURORA_NOW,
  buildKpForecast,
  EDINBURGH,
  HOBART,
  TROMSO,
} from '../../../../dev/fixtures/aurora';
import { buildForecast, FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildTool } from '../../../../dev/fixtures/tools';
import type { Place } from '../../../api/generated';
import { HOUR_MS } from '../../../domain/time';
import { AuroraView } from './AuroraScreen.view';

function buildArgs(
  place: Place,
  { now = AURORA_NOW, kp, cloud }: { now?: number; kp?: number | null; cloud?: number } = {},
) {
  return {
    now,
    tool: buildTool('Aurora', { status: 'loaded', place, data: buildKpForecast({ now, kp }) }),
    weather: buildForecast({
      place,
      now,
      getWeather: () => (cloud === undefined ? {} : { cloud }),
    }),
  };
}

const meta = {
  title: 'Tools/Aurora',
  component: AuroraView,
  args: { ...buildArgs(TROMSO), isWeatherLoading: false, onPlan: noop },
} satisfies Meta<typeof AuroraView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const GoodChance: Story = {};

export const LimitedByCloud: Story = { args: buildArgs(EDINBURGH, { cloud: 55 }) };

export const SouthernOnCamera: Story = { args: buildArgs(HOBART, { kp: 5.67, cloud: 10 }) };

export const OutOfRangeWithLongName: Story = {
  args: buildArgs({ ...FORECAST_PLACE, name: LONG_TEXT.placeName }, { kp: 0 }),
};

export const MidnightSun: Story = {
  args: buildArgs(TROMSO, { now: Date.parse('2027-06-21T12:41:00Z') }),
};

export const MissingValues: Story = {
  args: { ...buildArgs(TROMSO, { kp: null }), weather: undefined },
};

export const StaleAndOffline: Story = {
  args: {
    now: AURORA_NOW + 8 * HOUR_MS,
    tool: buildTool('Aurora', {
      status: 'loaded',
      place: TROMSO,
      data: buildKpForecast(),
      refreshFailure: 'offline',
    }),
  },
};

export const Loading: Story = {
  args: { tool: buildTool('Aurora', { status: 'loading', place: TROMSO }) },
};

export const Failed: Story = {
  args: {
    tool: buildTool('Aurora', {
      status: 'error',
      place: TROMSO,
      message: "Our data source isn't responding. Try again in a moment.",
    }),
  },
};

export const Offline: Story = {
  args: { tool: buildTool('Aurora', { status: 'offline', place: TROMSO }) },
};

export const Locked: Story = { args: { tool: buildTool('Aurora', { status: 'locked' }) } };

export const NoPlace: Story = { args: { tool: buildTool('Aurora', { status: 'noPlace' }) } };
