import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { useServices } from '../../../services';
import { useShoots } from '../../shoots';
import { calendarFeedQuery } from '../feed';
import { syncCalendars } from '../syncCalendars';
import { useSyncState } from '../syncState';

/** Exports shoots after each change and on each resume. Call it once while signed in. */
export function useCalendarSync(): void {
  const services = useServices();
  const isPro = useIsPro();
  const { shoots, isLoaded } = useShoots();
  const { calendarIds } = useSyncState();
  const filter = useQuery({ ...calendarFeedQuery, enabled: calendarIds.length > 0 }).data?.filter;

  useEffect(() => {
    if (!isLoaded || !filter) {
      return undefined;
    }
    void syncCalendars(services, shoots, filter);
    return focusManager.subscribe(isFocused => {
      if (isFocused) {
        void syncCalendars(services, shoots, filter);
      }
    });
  }, [services, shoots, isLoaded, filter, calendarIds, isPro]);
}
