/** Why shoots are not reaching a device calendar, in the words that tell the user. */
export const SYNC_PROBLEMS = {
  accessRevoked: {
    title: 'Calendar Sync is off',
    body: 'Sunslate lost access to your calendars. Allow access and choose a calendar to start again.',
  },
  calendarMissing: {
    title: 'A calendar stopped syncing',
    body: 'It was removed from this phone or can no longer be edited. Choose another.',
  },
  proEnded: {
    title: 'Calendar Sync is paused',
    body: 'Sunslate Pro has ended. Your calendar keeps its events, but they no longer follow your shoots.',
  },
  writeFailed: {
    title: 'Your calendar may be out of date',
    body: 'An event couldn’t be updated. Sunslate will keep trying.',
  },
};

export type SyncProblem = keyof typeof SYNC_PROBLEMS;
