import type { Factor, NoWindowReason, Warning } from './types';

export const FACTOR_LABELS: Record<Factor, string> = {
  light: 'Light',
  cloud: 'Cloud',
  rain: 'Rain',
  wind: 'Wind',
  temp: 'Temperature',
};

export const WARNING_LABELS: Record<Warning, string> = {
  rain: 'Rain likely',
  wind: 'Too windy',
  temp: 'Harsh temperature',
  cloud: 'Clouded over',
  light: 'No usable light',
};

export const NO_WINDOW_LABELS: Record<NoWindowReason, string> = {
  ...WARNING_LABELS,
  light: 'Too little usable light',
  lowScore: 'No two hours reach 70',
  timeBands: 'Outside your hours',
  noData: 'No data',
  lowConfidence: 'Low confidence',
};
