const NO_BREAK_SPACE = '\u00a0';
/** A line can break after a dash even before a no-break space, unless U+FEFF follows the dash. */
const NO_BREAK_DASH = `${NO_BREAK_SPACE}–\ufeff${NO_BREAK_SPACE}`;
const TIME_RANGE_PATTERN = /(\d[\d:]*(?: [AP]M)?) – (\d[\d:]*(?: [AP]M)?)/g;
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
