import type { Meta, StoryObj } from '@storybook/react-native';
import { noop } from '../../../../dev/fixtures/noop';
import { buildPlaceForecast } from '../../../../dev/fixtures/placeForecast';
import { HourSheet } from './HourSheet';

const { forecast, onPlan } = buildPlaceForecast();
const { upcomingHours } = forecast.scored;
const incompleteForecast = buildPlaceForecast({ getWeather: () => ({ cloud: null }) }).forecast;

const meta = {
  title: 'Forecast/Hour',
  component: HourSheet,
  args: { forecast, today: '2027-10-12', onPlan, onClose: noop },
} satisfies Meta<typeof HourSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const GoldenHour: Story = { args: { hour: upcomingHours[4]! } };

export const WithWarning: Story = { args: { hour: upcomingHours[1]! } };

export const Night: Story = { args: { hour: upcomingHours[9]! } };

export const LowConfidence: Story = { args: { hour: upcomingHours[20 * 24]! } };

export const MissingData: Story = {
  args: { forecast: incompleteForecast, hour: incompleteForecast.scored.upcomingHours[0]! },
};
