import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { UserColorDot } from '../../../components/ColorDot';
import {
  Button,
  ListGroup,
  Skeleton,
  SkeletonBlock,
  SwitchRow,
  Text,
} from '../../../components/ui';
import type { CalendarPermission, WritableCalendar } from '../../../services/deviceCalendar';
import { SetupCard } from './SetupCard';

export interface DeviceCalendarsProps {
  permission?: CalendarPermission;
  calendars?: WritableCalendar[];
  selectedIds: string[];
  onToggle: (calendarId: string, isOn: boolean) => void;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
}

export function DeviceCalendars({
  permission,
  calendars,
  selectedIds,
  onToggle,
  onRequestPermission,
  onOpenSettings,
}: DeviceCalendarsProps) {
  if (permission === 'undetermined') {
    return (
      <SetupCard
        icon={CalendarSync}
        title="Shoots in your calendar"
        detail="Choose any Apple or Google calendar on this phone. When a shoot moves, its event moves too."
      >
        <Button label="Connect calendars" onPress={onRequestPermission} />
      </SetupCard>
    );
  }
  if (permission === 'denied') {
    return (
      <SetupCard
        tone="warning"
        icon={CalendarOff}
        title="No access to your calendars"
        detail="Give Sunslate full calendar access in your phone’s settings, so it can add, move and remove events."
      >
        <Button label="Open Settings" variant="tinted" onPress={onOpenSettings} />
      </SetupCard>
    );
  }
  if (!calendars) {
    return (
      <Skeleton label="Loading your calendars">
        <SkeletonBlock height={126} radius={16} />
      </Skeleton>
    );
  }
  if (calendars.length === 0) {
    return (
      <SetupCard
        icon={CalendarSearch}
        title="No calendars found"
        detail="Add your Apple or Google account in your phone’s settings, with its calendars turned on."
      />
    );
  }
  return (
    <>
      <ListGroup>
        {calendars.map(({ id, title, accountName, color }) => (
          <SwitchRow
            key={id}
            leading={<UserColorDot $color={color} $size={12} />}
            truncate
            title={title}
            subtitle={accountName === title ? undefined : accountName}
            value={selectedIds.includes(id)}
            onValueChange={isOn => onToggle(id, isOn)}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="textMuted">
        Turning a calendar off removes your shoots from it. To see a Google calendar here, add its
        account in your phone’s settings.
      </Text>
    </>
  );
}
