import type { Meta, StoryObj } from '@storybook/react-native';
import { ASTRO_PROFILE, FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildPlaceForecast } from '../../../../dev/fixtures/placeForecast';
import { DayView } from './DayScreen.view';

const meta = {
  title: 'Forecast/Day',
  component: DayView,
  args: {
    state: buildPlaceForecast(),
    localDate: '2027-10-12',
    onChangeDate: noop,
    onBack: noop,
  },
} satisfies Meta<typeof DayView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const WithWindow: Story = {};

export const Rainy: Story = { args: { localDate: '2027-10-14' } };

export const LowConfidence: Story = { args: { localDate: '2027-11-03' } };

export const Astro: Story = {
  args: { state: buildPlaceForecast({ profile: ASTRO_PROFILE }), localDate: '2027-10-25' },
};

export const OutsideForecast: Story = { args: { localDate: '2027-10-11' } };

export const LongName: Story = {
  args: { state: buildPlaceForecast({ place: { ...FORECAST_PLACE, name: LONG_TEXT.placeName } }) },
};
