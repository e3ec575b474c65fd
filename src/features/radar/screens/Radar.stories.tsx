import type { Meta, StoryObj } from '@storybook/react-native';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { buildRadarReport, RADAR_NOW } from '../../../../dev/fixtures/radar';
import { buildTool } from '../../../../dev/fixtures/tools';
import type { RadarReport } from '../../../api/generated';
import type { Tool } from '../../tools';
import { RadarView } from './RadarScreen.view';

const meta: Meta<typeof RadarView> = { title: 'Tools/Radar', component: RadarView };
export default meta;

function buildStory(state: Tool<RadarReport>['state']): StoryObj<typeof RadarView> {
  return { args: { tool: buildTool('Radar', state), now: RADAR_NOW } };
}

const report = buildRadarReport();
const loaded = { status: 'loaded', place: bakerBeach, data: report } as const;

export const Loaded = buildStory(loaded);

export const OneHourWithLongName = buildStory({
  status: 'loaded',
  place: {
    name: LONG_TEXT.placeName,
    lat: 50.76,
    lon: 0.15,
    timezone: 'Europe/London',
  },
  data: {
    ...buildRadarReport({ forecastHours: 1 }),
    attributions: [{ text: 'Weather data via LibreWXR (librewxr.net) and its sources' }],
  },
});

export const FrameFailed = buildStory({
  ...loaded,
  data: {
    ...report,
    frames: report.frames.map(frame => ({ ...frame, tileUrl: `data:,${frame.time}` })),
  },
});

export const RefreshFailed = buildStory({ ...loaded, refreshFailure: 'error' as const });

export const Loading = buildStory({ status: 'loading', place: bakerBeach });

export const NotAvailable = buildStory({
  status: 'loaded',
  place: { name: 'Longyearbyen', lat: 78.22, lon: 15.63, timezone: 'Arctic/Longyearbyen' },
  data: { ...report, frames: [] },
});

export const Offline = buildStory({ status: 'offline', place: bakerBeach });

export const Outage = buildStory({
  status: 'error',
  place: bakerBeach,
  message: "Our data source isn't responding. Try again in a moment.",
});

export const Locked = buildStory({ status: 'locked' });

export const NoPlace = buildStory({ status: 'noPlace' });
