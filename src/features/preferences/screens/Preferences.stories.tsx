import type { Meta, StoryObj } from '@storybook/react-native';
import { buildScoredForecast, FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { idleSubmission, offlineSubmission } from '../../../../dev/fixtures/submission';
import { formatHour } from '../../../domain/time';
import { ShootTypeSheet } from '../components/ShootTypeSheet';
import { buildDraft } from '../draft';
import { buildEmptyPreview, buildScorePreview } from '../scorePreview';
import { PreferencesFallbackView, PreferencesView } from './PreferencesScreen.view';

const saved = buildUserPreferences();
const clock = { timezone: FORECAST_PLACE.timezone, is24Hour: false };

function buildPreview(placeName: string) {
  return buildScorePreview(placeName, buildScoredForecast(), instant => formatHour(instant, clock));
}

const meta = {
  title: 'Preferences',
  component: PreferencesView,
  args: {
    draft: buildDraft(saved, { changes: {} }, false),
    preview: buildPreview(FORECAST_PLACE.name),
    submission: idleSubmission,
    units: 'imperial',
    isPro: true,
    onChange: noop,
    onChangeShootType: noop,
    onReset: noop,
    onToggleSection: noop,
    onOpenThemes: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PreferencesView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Free: Story = { args: { isPro: false } };

export const TimeOfDay: Story = { args: { expandedSection: 'timeBands' } };

export const WeatherLimits: Story = { args: { expandedSection: 'weatherLimits' } };

export const NightAndAstro: Story = { args: { expandedSection: 'night' } };

export const ShootTypes: Story = {
  render: () => <ShootTypeSheet visible value="landscape" onSelect={noop} onClose={noop} />,
};

export const AllWeightsZero: Story = {
  args: {
    draft: buildDraft(
      saved,
      { changes: { weights: { light: 0, cloud: 0, rain: 0, wind: 0, temp: 0 } } },
      true,
    ),
    preview: buildEmptyPreview('Nothing to score while every slider is at 0.'),
  },
};

export const SaveFailed: Story = {
  args: {
    draft: buildDraft(saved, { changes: { idealCloudMax: 80 } }, true),
    submission: offlineSubmission,
  },
};

export const Loading: Story = {
  render: ({ onBack }) => <PreferencesFallbackView onRetry={noop} onBack={onBack} />,
};

export const LoadFailed: Story = {
  render: ({ onBack }) => (
    <PreferencesFallbackView
      errorMessage="No connection. Check your signal and try again."
      onRetry={noop}
      onBack={onBack}
    />
  ),
};

export const LongName: Story = {
  args: { preview: buildPreview(LONG_TEXT.placeName) },
};
