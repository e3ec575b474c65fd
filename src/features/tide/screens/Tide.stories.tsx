import type { Meta, StoryObj } from '@storybook/react-native';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import {
  buildTidePoints,
  buildTideReport,
  TIDE_NOW,
  UNSUPPORTED_TIDE,
} from '../../../../dev/fixtures/tide';
import { buildTool } from '../../../../dev/fixtures/tools';
import type { Place, TideReport } from '../../../api/generated';
import { DAY_MS } from '../../../domain/time';
import type { Tool } from '../../tools';
import { TideView } from './TideScreen.view';

const meta = {
  title: 'Tools/Tide',
  component: TideView,
  args: { now: TIDE_NOW, onPlan: noop },
} satisfies Meta<typeof TideView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildStory(state: Tool<TideReport>['state']): Story {
  return { args: { tool: buildTool('Tide', state) } };
}

function buildLoadedStory(data: TideReport, place: Place = bakerBeach): Story {
  return buildStory({ status: 'loaded', place, data });
}

export const Station = buildLoadedStory(buildTideReport());

export const InterpolatedWithLongNames = buildLoadedStory(
  buildTideReport({
    ...buildTidePoints('2027-10-17T18:52:00-07:00', 2.1),
    interpolated: true,
    station: { id: '9414874', name: 'Corte Madera Creek entrance, San Francisco Bay' },
    distance: 16_900,
  }),
  { ...bakerBeach, name: LONG_TEXT.placeName },
);

export const ModelEstimate = buildLoadedStory(
  buildTideReport({
    ...buildTidePoints('2027-10-17T14:00:00-07:00', 0),
    estimated: true,
    station: undefined,
    datum: 'meanSeaLevel',
  }),
  { ...bakerBeach, name: 'Pfeiffer Beach', lat: 36.238, lon: -121.816 },
);

export const NotSupported = buildLoadedStory(UNSUPPORTED_TIDE, {
  ...bakerBeach,
  name: 'Mesa Arch',
});

const cachedTool = buildTool('Tide', {
  status: 'loaded',
  place: bakerBeach,
  data: buildTideReport(),
  refreshFailure: 'offline',
});

export const OfflineWithCache: Story = { args: { tool: cachedTool } };

export const RefreshFailed = buildStory({
  status: 'loaded',
  place: bakerBeach,
  data: buildTideReport(),
  refreshFailure: 'error',
});

export const CacheExpired: Story = { args: { tool: cachedTool, now: TIDE_NOW + 5 * DAY_MS } };

export const Loading = buildStory({ status: 'loading', place: bakerBeach });

export const Failed = buildStory({
  status: 'error',
  place: bakerBeach,
  message: "Our data source isn't responding. Try again in a moment.",
});

export const Offline = buildStory({ status: 'offline', place: bakerBeach });

export const Locked = buildStory({ status: 'locked' });

export const NoPlace = buildStory({ status: 'noPlace' });
