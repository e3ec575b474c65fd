import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import { FailureBanner } from '../../../components/FailureBanner';
import { Button, ListGroup, ListRow, Text } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import type { CalendarProvider } from '../feed';
import { RevokeFeedRow } from './RevokeFeedRow';
import { SetupCard } from './SetupCard';

const PROVIDER_NAMES: Record<CalendarProvider, string> = {
  apple: 'Apple Calendar',
  google: 'Google Calendar',
};

export interface FeedSubscriptionProps {
  /** Undefined while the user has no feed address. */
  feedUrl?: string;
  providers: CalendarProvider[];
  creation: Submission<void>;
  onSubscribe: (feedUrl: string, provider: CalendarProvider) => void;
  onCopy: (feedUrl: string) => void;
  onRevoke: () => Promise<void>;
}

export function FeedSubscription({
  feedUrl,
  providers,
  creation,
  onSubscribe,
  onCopy,
  onRevoke,
}: FeedSubscriptionProps) {
  if (!feedUrl) {
    return (
      <SetupCard
        icon={Link2}
        title="Subscribe from anywhere"
        detail="See your shoots on another device, such as a studio computer. Changes take longer to show."
      >
        <FailureBanner message={creation.failure?.message} />
        <Button
          label="Create private link"
          variant="tinted"
          loading={creation.isPending}
          onPress={() => creation.submit()}
        />
      </SetupCard>
    );
  }
  return (
    <>
      <ListGroup>
        {providers.map(provider => (
          <ListRow
            key={provider}
            icon={CalendarPlus}
            title={`Subscribe in ${PROVIDER_NAMES[provider]}`}
            onPress={() => onSubscribe(feedUrl, provider)}
          />
        ))}
        <ListRow icon={Copy} title="Copy link" accessory="none" onPress={() => onCopy(feedUrl)} />
        <RevokeFeedRow onRevoke={onRevoke} />
      </ListGroup>
      <Text variant="small" color="textMuted">
        Anyone with the link can read your shoots and their notes. Google can take a day to show a
        change. If you also sync a calendar on this phone, you’ll see each shoot twice.
      </Text>
    </>
  );
}
