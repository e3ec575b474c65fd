import type { Meta, StoryObj } from '@storybook/react-native';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { mountTamalpais } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import {
  buildOutlook,
  listBetterOptions,
  planLimitRefusal,
} from '../../../../dev/fixtures/shootOutlook';
import {
  clearShoot,
  distantShoot,
  longNameShoot,
  ownedBoard,
  viewedBoard,
  viewedShoot,
  wetShoot,
} from '../../../../dev/fixtures/shoots';
import { HOUR_MS } from '../../../domain/time';
import { MissingShoot } from '../components/detail/MissingShoot';
import type { LocalShoot } from '../sync/applyEdits';
import { ShootDetailView, type ShootDetailViewProps } from './ShootDetailScreen.view';

const meta: Meta<typeof ShootDetailView> = {
  title: 'Shoots/Detail',
  component: ShootDetailView,
  args: {
    scoreHistory: [],
    noScoreReason: 'tooEarly',
    attributions: [{ text: 'Sample data' }],
    userId: wetShoot.ownerId,
    now: FORECAST_NOW,
    onEdit: noop,
    onBack: noop,
  },
};
export default meta;

type Story = StoryObj<typeof ShootDetailView>;

function buildStory(shoot: LocalShoot, args: Partial<ShootDetailViewProps> = {}): Story {
  return { args: { shoot, outlook: buildOutlook(shoot), ...args } };
}

const noOutlook = buildOutlook(distantShoot);

export const WeatherTurned = buildStory(wetShoot, {
  scoreHistory: [73, 76, 71, 68, 50],
  betterOptions: listBetterOptions(wetShoot, [mountTamalpais]),
});
export const NoBetterOption = buildStory(wetShoot, { scoreHistory: [73], betterOptions: [] });
export const LookingGood = buildStory(clearShoot, { boardName: ownedBoard.name });
export const MonthsAway = buildStory(distantShoot);
export const ViewOnly = buildStory(viewedShoot, { boardName: viewedBoard.name });
export const OwnedByAnotherMember = buildStory(
  { ...wetShoot, ownerId: viewedShoot.ownerId, boardId: ownedBoard.id },
  { boardName: ownedBoard.name, betterOptions: listBetterOptions(wetShoot, []) },
);
export const Done = buildStory(
  { ...wetShoot, start: '2027-10-03T00:00:00Z', end: '2027-10-03T02:00:00Z' },
  { scoreHistory: [73, 68, 42] },
);
export const Cancelled = buildStory({ ...clearShoot, status: 'cancelled' });
export const Refused = buildStory(clearShoot, { refusal: planLimitRefusal });
export const Loading = buildStory(clearShoot, { outlook: noOutlook, noScoreReason: 'loading' });
export const OfflineWithoutForecast = buildStory(
  { ...clearShoot, syncState: 'waiting' },
  { outlook: noOutlook, noScoreReason: 'unavailable' },
);
export const Stale = buildStory(wetShoot, {
  scoreHistory: [73, 68],
  betterOptions: listBetterOptions(wetShoot, []),
  isForecastStale: true,
  now: FORECAST_NOW + 8 * HOUR_MS,
});
export const Gone: Story = {
  render: ({ onBack }) => <MissingShoot isGone isOnline onRetry={onBack} onBack={onBack} />,
};
export const LongNames = buildStory(longNameShoot, {
  boardName: LONG_TEXT.boardName,
  betterOptions: listBetterOptions(longNameShoot, [
    { ...mountTamalpais, name: LONG_TEXT.placeName },
  ]),
});
