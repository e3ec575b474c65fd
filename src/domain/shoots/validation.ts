import { z } from 'zod';

import { countCodePoints } from '../text';
import { DAY_MS, MINUTE_MS, type TimeRange } from '../time';

export const TITLE_MAX_LENGTH = 80;
const NOTES_MAX_LENGTH = 2000;

function isWithinLength(maxLength: number): (text: string) => boolean {
  return text => countCodePoints(text) <= maxLength;
}

export const shootTitleSchema = z
  .string()
  .trim()
  .min(1, 'Give the shoot a title.')
  .refine(isWithinLength(TITLE_MAX_LENGTH), `Keep the title to ${TITLE_MAX_LENGTH} characters.`);

export const shootNotesSchema = z
  .string()
  .refine(isWithinLength(NOTES_MAX_LENGTH), `Keep the notes to ${NOTES_MAX_LENGTH} characters.`);

/** Returns the message for an invalid `end`, or undefined for a valid one. */
export function findEndError({ start, end }: TimeRange): string | undefined {
  if (end <= start) {
    return 'The end must be after the start.';
  }
  return end - start > DAY_MS ? 'A shoot can last 24 hours at most.' : undefined;
}

/** The minute under way does not count as past, since the picker selects whole minutes. */
export function isPastStart(start: number, now: number): boolean {
  return start <= now - MINUTE_MS;
}
