import type { RegionalSettings } from '../../src/services/regionalSettings';
import { defineControl } from '../controls';

const clockControl = defineControl('Clock format', ['12-hour', '24-hour']);
const regionControl = defineControl('Region units', ['imperial', 'metric']);

export const fakeRegionalSettings: RegionalSettings = {
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () => clockControl.getValue() === '24-hour',
  usesMetricSystem: () => regionControl.getValue() === 'metric',
};
