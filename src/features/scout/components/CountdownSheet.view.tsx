import Bell from 'lucide-react-native/icons/bell';
import Timer from 'lucide-react-native/icons/timer';
import {
  Badge,
  Banner,
  ListGroup,
  ListRow,
  Sheet,
  Text,
  useIsStacked,
} from '../../../components/ui';
import {
  canCountDownTo,
  MAX_COUNTDOWN_MS,
  REMINDER_LEAD_MS,
  type UpcomingEvent,
} from '../../../domain/scout';
import { formatDayLabel, formatDuration, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { CountdownTarget } from '../hooks/useCountdown';
import { EVENT_ICONS } from './eventIcons';

const FAILURE_MESSAGES = {
  denied: 'Sunslate isn’t allowed to show this on your Lock Screen.',
  unsupported: 'Lock Screen countdowns need iOS 16.2 or later.',
  error: 'The countdown didn’t start. Try again.',
};

export type CountdownFailure = keyof typeof FAILURE_MESSAGES;

interface CountdownSheetViewProps {
  events: UpcomingEvent[];
  timezone: string;
  now: number;
  target?: CountdownTarget;
  failure?: CountdownFailure;
  onSelect: (event: UpcomingEvent) => void;
  onStop: () => void;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function CountdownSheetView({
  events,
  timezone,
  now,
  target,
  failure,
  ...handlers
}: CountdownSheetViewProps) {
  const { formatTime, formatZoneLabel } = useFormatters(timezone);
  const today = getLocalDate(now, timezone);
  const zoneLabel = formatZoneLabel(now);
  const isStacked = useIsStacked();

  function renderEvent(event: UpcomingEvent) {
    const dayLabel = formatDayLabel(getLocalDate(event.time, timezone), today, 'weekday');
    const isNear = canCountDownTo(event.time, now);
    const status = isNear ? formatDuration(event.time - now) : 'Reminder';
    return (
      <ListRow
        key={event.type}
        icon={EVENT_ICONS[event.type]}
        title={event.label}
        subtitle={`${dayLabel} ${formatTime(event.time)}`}
        value={isStacked ? status : undefined}
        trailing={!isStacked && <Badge tone={isNear ? 'primary' : 'neutral'} label={status} />}
        accessory="none"
        onPress={() => handlers.onSelect(event)}
      />
    );
  }

  // Pinned, because the list may be scrolled down to the event that failed.
  const failureBanner = failure && (
    <Banner
      tone="danger"
      message={FAILURE_MESSAGES[failure]}
      action={
        failure === 'denied' ? { label: 'Settings', onPress: handlers.onOpenSettings } : undefined
      }
    />
  );

  return (
    <Sheet visible title="Count down to" footer={failureBanner} onClose={handlers.onClose}>
      {target && (
        <Banner
          tone="primary"
          icon={target.isRunning ? Timer : Bell}
          title={`${target.title} in ${formatDuration(target.time - now)}`}
          message={target.detail}
          action={{ label: 'Stop', onPress: handlers.onStop }}
        />
      )}
      {events.length === 0 ? (
        <Banner message="The sun and moon neither rise nor set here in the next two days." />
      ) : (
        <ListGroup>{events.map(renderEvent)}</ListGroup>
      )}
      <Text variant="caption" color="textMuted">
        A countdown stays on your Lock Screen for up to {formatDuration(MAX_COUNTDOWN_MS)}. For a
        later event you get a reminder {formatDuration(REMINDER_LEAD_MS)} before.
        {zoneLabel && ` Times are ${zoneLabel}.`}
      </Text>
    </Sheet>
  );
}
