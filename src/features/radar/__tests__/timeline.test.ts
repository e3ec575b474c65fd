import { buildRadarReport, RADAR_NOW } from '../../../../dev/fixtures/radar';
import { MINUTE_MS } from '../../../domain/time';
import { listTimelineLabels } from '../timeline';

test.each([
  { forecastHours: 4, ageMinutes: 4, expected: ['−2 h', 'Now', '+2 h', '+4 h'] },
  { forecastHours: 1, ageMinutes: 4, expected: ['−2 h', 'Now', '+1 h'] },
  { forecastHours: 0, ageMinutes: 4, expected: ['−2 h', 'Now'] },
  { forecastHours: 0, ageMinutes: 30, expected: ['−2.5 h', '−30 min'] },
])(
  'a $forecastHours h forecast that is $ageMinutes min old is labelled $expected',
  ({ forecastHours, ageMinutes, expected }) => {
    const { frames } = buildRadarReport({ forecastHours });

    const labels = listTimelineLabels(frames, RADAR_NOW + ageMinutes * MINUTE_MS);

    expect(labels.map(label => label.text)).toEqual(expected);
  },
);
