import { queryOptions, useQuery } from '@tanstack/react-query';
import { getNotificationSettings } from '../api/generated';

export const notificationSettingsQuery = queryOptions({
  queryKey: ['notificationSettings'],
  queryFn: ({ signal }) => getNotificationSettings({ signal }),
});

export function useNotificationSettings() {
  return useQuery(notificationSettingsQuery);
}
