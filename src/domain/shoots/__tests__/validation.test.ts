import { DAY_MS, MINUTE_MS } from '../../time';
import { findEndError, isPastStart, shootNotesSchema, shootTitleSchema } from '../validation';

test.each([
  [-MINUTE_MS, 'The end must be after the start.'],
  [0, 'The end must be after the start.'],
  [MINUTE_MS, undefined],
  [DAY_MS, undefined],
  [DAY_MS + MINUTE_MS, 'A shoot can last 24 hours at most.'],
])('a duration of %i ms gives the error %s', (end, expectedError) => {
  expect(findEndError({ start: 0, end })).toBe(expectedError);
});

test('a start is past once its minute is over', () => {
  expect(isPastStart(0, MINUTE_MS - 1)).toBe(false);
  expect(isPastStart(0, MINUTE_MS)).toBe(true);
});

test('a title is trimmed', () => {
  expect(shootTitleSchema.parse('  Lookbook \n')).toBe('Lookbook');
});

test.each([
  ['only spaces', '   ', false],
  ['80 emoji', '📷'.repeat(80), true],
  ['81 letters', 'a'.repeat(81), false],
])('validates a title of %s', (_name, title, expected) => {
  expect(shootTitleSchema.safeParse(title).success).toBe(expected);
});

test('notes are limited to 2000 characters', () => {
  expect(shootNotesSchema.safeParse('a'.repeat(2000)).success).toBe(true);
  expect(shootNotesSchema.safeParse('a'.repeat(2001)).success).toBe(false);
});
