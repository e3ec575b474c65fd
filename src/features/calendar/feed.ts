import { queryOptions } from '@tanstack/react-query';
import {
  getCalendarFeed,
  revokeCalendarFeedAddress,
  rotateCalendarFeedAddress,
  updateCalendarFeedFilter,
  type CalendarFeedFilter,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

/** The feed's filter applies to the device calendars too. */
export const calendarFeedQuery = queryOptions({
  queryKey: ['calendarFeed'],
  queryFn: ({ signal }) => getCalendarFeed({ signal }),
});

export async function saveFilter(filter: CalendarFeedFilter): Promise<void> {
  queryClient.setQueryData(calendarFeedQuery.queryKey, await updateCalendarFeedFilter(filter));
}

export async function createFeedAddress(): Promise<void> {
  queryClient.setQueryData(calendarFeedQuery.queryKey, await rotateCalendarFeedAddress());
}

export async function revokeFeedAddress(): Promise<void> {
  await revokeCalendarFeedAddress();
  queryClient.setQueryData(calendarFeedQuery.queryKey, feed => feed && { ...feed, path: null });
}

export type CalendarProvider = 'apple' | 'google';

export function getSubscriptionUrl(feedUrl: string, provider: CalendarProvider): string {
  // Google's link also fails with an https address.
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return provider === 'apple'
    ? webcalUrl
    : `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`;
}
