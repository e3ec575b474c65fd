import type { TextProps } from 'react-native';

const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
/** A line can break after a dash even before a no-break space, unless U+FEFF follows the dash. */
const NO_BREAK_DASH = `${NO_BREAK_SPACE}–\ufeff${NO_BREAK_SPACE}`;
const TIME_RANGE_PATTERN = /(\d[\d:]*(?: [AP]M)?) – (\d[\d:]*(?: [AP]M)?)/g;
const QUANTITY_PATTERN =
  /\d (?:[AP]M|h|min|km|mi|mph|m|ft|mm)\b(?: ago\b)?|\+1 day|° [NESW]{1,3}\b/g;
const EMAIL_PATTERN = /[^\s@]+@\S+/g;
/** Longer text may not fit on one line, so it can still break. */
const MAX_JOINED_LENGTH = '6:02 – 6:53 PM'.length;

export function joinWords(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

/** Prevents line breaks inside the time ranges of `text`, such as "4 – 7 PM". */
export function joinTimeRanges(text: string): string {
  return text.replace(TIME_RANGE_PATTERN, (range, start: string, end: string) => {
    const dash = range.length > MAX_JOINED_LENGTH ? `${NO_BREAK_SPACE}– ` : NO_BREAK_DASH;
    return joinWords(start) + dash + joinWords(end);
  });
}

/** Makes text such as "No window · Rain likely" break after a dot instead of inside a phrase. */
export function joinPhrases(text: string): string {
  return joinTimeRanges(text)
    .split(' · ')
    .map(phrase => (phrase.length > MAX_JOINED_LENGTH ? phrase : joinWords(phrase)))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Allows a line break before the @ and the dots of each email address in `text`. */
function splitEmails(text: string): string {
  return text.replace(EMAIL_PATTERN, email => email.replace(/[@.](?=.)/g, `${ZERO_WIDTH_SPACE}$&`));
}

/** Keeps "4 – 7 PM", "4 PM" and "2 h ago" on one line, and lets email addresses wrap. */
export function adjustLineBreaks(text: string): string {
  const joinedText = joinTimeRanges(text).replace(QUANTITY_PATTERN, joinWords);
  return text.includes('@') ? splitEmails(joinedText) : joinedText;
}

/** Returns Text props that shrink a label of one short word to fit, since wrapping would split it. */
export function getSingleWordProps(label: string): TextProps {
  const isSingleWord = !label.includes(' ') && label.length <= MAX_JOINED_LENGTH;
  return isSingleWord ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
}
