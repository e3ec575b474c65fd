import { bakerBeach } from '../../../../dev/fixtures/locations';
import { buildTidePoints, buildTideReport } from '../../../../dev/fixtures/tide';
import { HOUR_MS } from '../../../domain/time';
import { findLightMatch } from '../lightMatch';
import { buildTideDays, getLevelAt } from '../tideDays';

function parsePacificTime(clockTime: string): number {
  return Date.parse(`2027-10-17T${clockTime}:00-07:00`);
}

test('an old report gives only the days that it reaches', () => {
  const days = buildTideDays(buildTideReport(), bakerBeach, '2027-10-19');

  expect(days.map(day => day.date)).toEqual(['2027-10-19', '2027-10-20']);
});

test('the curve spans all 25 hours of the day on which the clocks go back', () => {
  const report = buildTideReport(buildTidePoints('2027-11-07T12:00:00-08:00', 1));

  const { curve } = buildTideDays(report, bakerBeach, '2027-11-07')[0]!;

  expect(curve[curve.length - 1]!.time - curve[0]!.time).toBe(25 * HOUR_MS);
});

describe('getLevelAt', () => {
  const report = buildTideReport({
    extremes: [],
    curve: [
      { time: '2027-10-17T10:00:00-07:00', height: 1, type: 'curve' },
      { time: '2027-10-17T10:10:00-07:00', height: 2, type: 'curve' },
    ],
  });
  const day = buildTideDays(report, bakerBeach, '2027-10-17')[0]!;

  test('interpolates between samples', () => {
    expect(getLevelAt(day, parsePacificTime('10:05'))).toEqual({ height: 1.5, trend: 'rising' });
  });

  test.each(['09:55', '10:15'])('has no level at %s, outside the curve', clockTime => {
    expect(getLevelAt(day, parsePacificTime(clockTime))).toBeNull();
  });
});

describe('findLightMatch', () => {
  test.each([
    ['07:30', 'golden'],
    ['12:00', undefined],
    ['18:10', 'golden'],
    ['18:52', 'blue'],
    ['19:10', undefined],
  ])('a tide at %s has the phase %s', (clockTime, expected) => {
    expect(findLightMatch(bakerBeach, parsePacificTime(clockTime))?.phase).toBe(expected);
  });

  test('a shoot under the midnight sun lasts an hour on each side of the tide', () => {
    const time = Date.parse('2021-07-16T00:20:00+02:00');

    expect(findLightMatch({ lat: 69.66, lon: 18.82 }, time)).toMatchObject({
      start: time - HOUR_MS,
      end: time + HOUR_MS,
    });
  });
});
