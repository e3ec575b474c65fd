import { useQuery } from '@tanstack/react-query';
import { showToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { useServices } from '../../../services';
import type { DeviceCalendarsProps } from '../components/DeviceCalendars';
import { connectCalendar, disconnectCalendar } from '../syncCalendars';
import { useSyncState } from '../syncState';

export function useDeviceCalendars(): DeviceCalendarsProps {
  const { deviceCalendar, systemSettings } = useServices();
  const { id: userId } = useCurrentUser();
  const { calendarIds } = useSyncState();
  const { permission, requestPermission } = useDevicePermission('deviceCalendar');
  const { data: calendars, isError } = useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: () => deviceCalendar.listCalendars(),
    enabled: permission === 'granted',
    meta: { persist: false },
    staleTime: 0,
  });

  function handleToggle(calendarId: string, isOn: boolean) {
    const target = { deviceCalendar, calendarId, userId };
    if (isOn) {
      connectCalendar(target);
    } else {
      disconnectCalendar(target).catch(() =>
        showToast({ tone: 'danger', message: 'Couldn’t remove your shoots from that calendar.' }),
      );
    }
  }

  return {
    permission,
    calendars: calendars ?? (isError ? [] : undefined),
    selectedIds: calendarIds,
    onToggle: handleToggle,
    onRequestPermission: () => requestPermission(),
    onOpenSettings: () => systemSettings.openAppSettings(),
  };
}
