const NO_BREAK_SPACE = '\u00a0';
/** A line can break after a dash even before a no-break space, unless U+FEFF follows the dash. */
const NO_BREAK_DASH = `${NO_BREAK_SPACE}–\ufeff${NO_BREAK_SPACE}`;
const TIME_RANGE_PATTERN = /(\d[\d:]*(?: [AP]M)?) – (\d[\d:]*(?: [AP]M)?)/g;
/** A longer range may not fit on one line, so it can still break at its dash. */
const MAX_JOINED_LENGTH = '6:02 – 6:53 PM'.length;

/** Prevents line breaks inside the time ranges of `text`, such as "4 – 7 PM". */
export function joinTimeRanges(text: string): string {
  return text.replace(TIME_RANGE_PATTERN, (range, start: string, end: string) =>
    [start, end]
      .map(time => time.replace(' ', NO_BREAK_SPACE))
      .join(range.length > MAX_JOINED_LENGTH ? `${NO_BREAK_SPACE}– ` : NO_BREAK_DASH),
  );
}
