import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CalendarFeedFilter, Category } from '../../../api/generated';
import { PendingList } from '../../../components/PendingList';
import {
  Banner,
  ListGroup,
  ProLockedState,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import { CategoryFilter } from '../components/CategoryFilter';
import { DeviceCalendars, type DeviceCalendarsProps } from '../components/DeviceCalendars';
import { FeedSubscription, type FeedSubscriptionProps } from '../components/FeedSubscription';
import { RevokeFeedRow } from '../components/RevokeFeedRow';
import { SYNC_PROBLEMS, type SyncProblem } from '../syncProblems';

interface CalendarSyncViewProps {
  isPro: boolean;
  problem?: SyncProblem;
  device: DeviceCalendarsProps;
  subscription: FeedSubscriptionProps;
  categories: Category[];
  /** Undefined until it has loaded. */
  filter?: CalendarFeedFilter;
  loadState: LoadState;
  onChangeFilter: (filter: CalendarFeedFilter) => void;
  onUpgrade: () => void;
  onBack: () => void;
}

/** A link created under Pro can still be revoked. */
function LockedContent({ subscription, onUpgrade }: CalendarSyncViewProps) {
  return (
    <>
      <ProLockedState
        icon={CalendarSync}
        title="Your shoots, in your calendar"
        message="With Pro, every shoot appears in Apple or Google Calendar and moves when your plans do."
        onUpgrade={onUpgrade}
      />
      {subscription.feedUrl !== undefined && (
        <ListGroup>
          <RevokeFeedRow onRevoke={subscription.onRevoke} />
        </ListGroup>
      )}
    </>
  );
}

function ProContent({
  device,
  subscription,
  categories,
  filter,
  loadState,
  onChangeFilter,
}: CalendarSyncViewProps) {
  if (!filter) {
    return <PendingList subject="calendar settings" {...loadState} />;
  }
  return (
    <>
      <SectionTitle title="Calendars on this phone" />
      <DeviceCalendars {...device} />
      <SectionTitle title="Categories to export" />
      <CategoryFilter categories={categories} filter={filter} onChange={onChangeFilter} />
      <SectionTitle title="Private link" />
      <FeedSubscription {...subscription} />
    </>
  );
}

export function CalendarSyncView(props: CalendarSyncViewProps) {
  const problem = props.problem && SYNC_PROBLEMS[props.problem];
  return (
    <Screen header={<ScreenHeader title="Calendar Sync" onBack={props.onBack} />}>
      {problem && (
        <Banner tone="warning" icon={TriangleAlert} title={problem.title} message={problem.body} />
      )}
      {props.isPro ? <ProContent {...props} /> : <LockedContent {...props} />}
    </Screen>
  );
}
