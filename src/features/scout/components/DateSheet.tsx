import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import { ListGroup, ListRow, Sheet } from '../../../components/ui';
import { getRiseSetEvents, RISE_SET_LABELS } from '../../../domain/scout';
import {
  addDays,
  formatDate,
  getLocalDate,
  getLocalTime,
  getZonedInstant,
} from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Scene } from '../types';
import { EVENT_ICONS } from './eventIcons';

interface DateSheetProps {
  scene: Scene;
  now: number;
  /** Undefined follows the clock. */
  onSelect: (time: number | undefined) => void;
  onOpenPicker: () => void;
  onClose: () => void;
}

export function DateSheet({
  scene: { place, path, marker },
  now,
  onSelect,
  onOpenPicker,
  onClose,
}: DateSheetProps) {
  const { timezone } = place;
  const { formatTime, formatEventTime } = useFormatters(timezone);
  const tomorrow = addDays(getLocalDate(now, timezone), 1);
  const { hour, minute } = getLocalTime(marker.time, timezone);
  const events = getRiseSetEvents(marker.body, place, path.localDate);

  return (
    <Sheet visible title={formatDate(path.localDate, 'long')} onClose={onClose}>
      {events.length > 0 && (
        <ListGroup>
          {events.map(({ type, time }) => (
            <ListRow
              key={time}
              icon={EVENT_ICONS[type]}
              title={RISE_SET_LABELS[type]}
              value={formatEventTime(time, path.localDate)}
              accessory="none"
              onPress={() => onSelect(time)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Now"
          value={formatTime(now)}
          accessory="none"
          onPress={() => onSelect(undefined)}
        />
        <ListRow
          icon={CalendarPlus}
          title="Tomorrow"
          value={formatDate(tomorrow)}
          accessory="none"
          onPress={() => onSelect(getZonedInstant(tomorrow, timezone, hour, minute))}
        />
        <ListRow icon={CalendarClock} title="Another date or time" onPress={onOpenPicker} />
      </ListGroup>
    </Sheet>
  );
}
