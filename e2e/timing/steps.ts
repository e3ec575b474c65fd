import type { Step } from './measure';

export const HOURLY_CONTENT = 'Now, score';

function buildPushStep(
  screen: string,
  content: string,
  button = new RegExp(`^${screen}`, 'i'),
): Step {
  return { screen, tap: ['button', button], content, exit: ['Back'] };
}

/** Starts on Sign-in, with a Google account whose email has a password account. */
export const SIGNED_OUT_STEPS: Step[] = [
  buildPushStep('Reset password', 'Send code', /^Forgot password/),
  buildPushStep('Link Google', 'Link your Google account', /^Continue with Google/),
  {
    screen: 'Create account',
    tap: ['button', 'Create an account'],
    content: 'Create your account',
  },
  {
    screen: 'Onboarding, shoot type',
    fields: { Name: 'Maya', Email: 'maya@example.com', Password: 'golden-hour' },
    tap: ['button', 'Create account'],
    content: 'What do you shoot most?',
  },
  { screen: 'Onboarding, place', tap: ['button', 'Continue'], content: 'Where are you shooting?' },
  {
    screen: 'Onboarding, disclaimer',
    tap: ['button', 'Use my location'],
    content: 'Show my forecast',
  },
  {
    screen: 'Hourly, after Onboarding',
    tap: ['button', 'Show my forecast'],
    content: HOURLY_CONTENT,
  },
];

/** Starts on Hourly, with the account of `seedAccount`. */
export const SIGNED_IN_STEPS: Step[] = [
  { screen: 'Hour', tap: ['button', /^Now, score/], content: 'Gusts', exit: ['Dismiss'] },
  { screen: '7-day', tap: ['tab', '7-day'], content: 'out of 100' },
  buildPushStep('Day', 'Sun and moon', /^Tomorrow, /),
  { screen: '30-day', tap: ['tab', '30-day'], content: 'See hours' },
  {
    screen: 'Location picker',
    tap: ['button', /change location/],
    content: 'Viewpoint 3',
  },
  buildPushStep('Location search', 'Ways to search', /^Search for a place/),
  { screen: 'My Shoots', tap: ['tab', 'My Shoots'], content: 'Session ' },
  { screen: 'Shoot', tap: ['button', /Session \d/], content: 'Hour by hour' },
  {
    screen: 'Shoot editor',
    tap: ['button', 'Edit'],
    content: 'Hourly scores',
    exit: ['Close', 'Back'],
  },
  buildPushStep('Categories', 'Delete Category 1'),
  { screen: 'Shared Boards', tap: ['button', 'Shared Boards'], content: 'Join with a code' },
  buildPushStep('Board', 'Member 1', /^Studio crew/),
  {
    screen: 'Join a board',
    tap: ['button', 'Join with a code'],
    content: 'Invite code',
    exit: ['Back', 'Back'],
  },
  { screen: 'SunScout', tap: ['tab', 'SunScout'], content: 'Countdown' },
  { screen: 'Tools', tap: ['tab', 'Tools'], content: 'Seasonal Planner' },
  buildPushStep('Compare', 'Best this week'),
  buildPushStep('Radar', 'Radar time'),
  buildPushStep('Tide', 'Tide curve'),
  buildPushStep('Aurora', 'Kp now'),
  buildPushStep('Seasonal Planner', 'Rain days'),
  buildPushStep('Assistant', 'left today'),
  { screen: 'Settings', tap: ['tab', 'Settings'], content: 'Sign out' },
  buildPushStep('Saved Locations', 'Score '),
  buildPushStep('Preferences', 'What matters most'),
  buildPushStep('Notifications', 'What to expect'),
  buildPushStep('Calendar Sync', 'Category 1'),
  buildPushStep('Theme', 'Night Vision'),
  { screen: 'Account', tap: ['button', /@example\.com/], content: 'Change password' },
  {
    screen: 'Change password',
    tap: ['button', /^Change password/],
    content: 'Current password',
    exit: ['Back', 'Back'],
  },
  {
    screen: 'Paywall',
    tap: ['button', /^Pro plan/],
    content: 'You already have Pro',
    exit: ['Done'],
  },
  buildPushStep('Delete account', 'Your data is erased'),
  buildPushStep('Disclaimer', 'Forecasts can change'),
  buildPushStep('Data Credits', 'Open-Meteo'),
];
