import {
  findBestPart,
  findBestWindow,
  findWindows,
  scoreRange,
  type ScoredHour,
  type ShootingWindow,
} from '..';
import { findNoWindowReason } from '../windows';
import { buildScoredHours } from './support';

const WET_HOUR: Partial<ScoredHour> = { score: 85, warnings: ['rain'] };
const DARK_HOUR: Partial<ScoredHour> = { score: 66, warnings: ['light'] };

function getScores(window: ShootingWindow | null) {
  return window?.hours.map(hour => hour.score);
}

describe('findWindows', () => {
  test('finds runs of two or more hours that score at least 70', () => {
    const hours = buildScoredHours([70, 71, 69, 90, 50, 80, 81, 82]);
    expect(findWindows(hours).map(getScores)).toEqual([
      [70, 71],
      [80, 81, 82],
    ]);
  });

  test.each([null, { score: 90, isLowConfidence: true }])('ends a run at %j', entry => {
    expect(findWindows(buildScoredHours([80, entry, 80]))).toEqual([]);
  });

  test('ends a run at a missing hour', () => {
    expect(findWindows(buildScoredHours([80, 80, 80]).filter((_, index) => index !== 1))).toEqual(
      [],
    );
  });
});

describe('findBestWindow', () => {
  test.each([
    ['takes the best pair', [75, 76, 40, 90, 92], [90, 92]],
    ['takes the earliest pair on a tie', [80, 90, 40, 85, 85], [80, 90]],
    ['adds neighbours within 10 points of the mean', [79, 80, 90, 90, 79], [80, 90, 90]],
    [
      'stops at four hours, taking higher neighbours first',
      [86, 87, 95, 95, 89, 88],
      [95, 95, 89, 88],
    ],
    ['adds no neighbour under 70', [68, 72, 72], [72, 72]],
    ['skips a pair with a warning', [WET_HOUR, 99, 40, 71, 72], [71, 72]],
    ['adds no neighbour with a warning', [WET_HOUR, 86, 87], [86, 87]],
  ])('%s', (_name, entries, expected) => {
    expect(getScores(findBestWindow(buildScoredHours(entries), []))).toEqual(expected);
  });

  test('keeps to the time bands', () => {
    const hours = buildScoredHours([99, 99, 80, 81]);
    expect(getScores(findBestWindow(hours, ['morning']))).toEqual([80, 81]);
  });
});

describe('findBestPart', () => {
  test('keeps all of a short window', () => {
    const [window] = findWindows(buildScoredHours([71, 95, 95]));
    expect(getScores(findBestPart(window!))).toEqual([71, 95, 95]);
  });

  test('narrows a long window', () => {
    const [window] = findWindows(buildScoredHours([75, 75, 75, 95, 96]));
    expect(getScores(findBestPart(window!))).toEqual([95, 96]);
  });

  test('narrows a long window whose hours all carry warnings', () => {
    const [window] = findWindows(buildScoredHours(Array(6).fill(WET_HOUR)));
    expect(findBestPart(window!).hours).toHaveLength(4);
  });
});

test.each([
  ['rain', [WET_HOUR, WET_HOUR, 40]],
  ['light', [90, DARK_HOUR, DARK_HOUR]],
  ['lowScore', [60, 75, 60, DARK_HOUR]],
  ['timeBands', [90, 90]],
  ['noData', [null, null, null]],
])('findNoWindowReason reports %s', (expected, entries) => {
  expect(findNoWindowReason(buildScoredHours(entries))).toBe(expected);
});

describe('scoreRange', () => {
  const range = { start: '2027-03-20T06:30:00Z', end: '2027-03-20T08:00:00Z' };

  test('weights each hour by its overlap', () => {
    expect(scoreRange(buildScoredHours([30, 90, 0]), range).score).toBe(70);
  });

  test('lists the warnings of the overlapped hours only', () => {
    expect(scoreRange(buildScoredHours([WET_HOUR, 90, DARK_HOUR]), range).warnings).toEqual([
      'rain',
    ]);
  });

  test.each([
    ['an hour without data', [90, null]],
    ['a low-confidence hour', [90, { score: 90, isLowConfidence: true }]],
    ['time outside the forecast', [90]],
  ])('has no score with %s', (_name, entries) => {
    expect(scoreRange(buildScoredHours(entries), range).score).toBeNull();
  });
});
