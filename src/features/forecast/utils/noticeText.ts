import type { WeatherNotice } from '../../../api/generated';
import { type ClockFormat, formatDate, formatHour, getLocalDate } from '../../../domain/time';

export interface NoticeParagraph {
  heading?: string;
  body: string;
}

const LABELLED_PARAGRAPH_PATTERN = /^\* ([A-Z][A-Z ]+)\.{3}([\s\S]+)/;

export function getNoticeTone({ severity }: WeatherNotice) {
  return severity === 'extreme' || severity === 'severe' ? 'danger' : 'warning';
}

/** "Until 9 PM", "From Wed 4 AM until Wed 9 PM" or "In effect now". */
export function describeNoticePeriod(
  { start, end }: Pick<WeatherNotice, 'start' | 'end'>,
  now: number,
  clock: ClockFormat,
): string {
  function formatInstant(instant: string) {
    const localDate = getLocalDate(instant, clock.timezone);
    const time = formatHour(instant, clock);
    return localDate === getLocalDate(now, clock.timezone)
      ? time
      : `${formatDate(localDate, 'weekday')} ${time}`;
  }

  if (Date.parse(start) <= now) {
    return end ? `Until ${formatInstant(end)}` : 'In effect now';
  }
  return end
    ? `From ${formatInstant(start)} until ${formatInstant(end)}`
    : `From ${formatInstant(start)}`;
}

/** Joins the lines that agencies wrap at a fixed column, and keeps paragraphs and list items. */
export function unwrapLines(text: string): string {
  return text.replace(/([^\n])\n(?![\n*-])/g, '$1 ');
}

/** Splits a notice into paragraphs. One such as "* WHAT...High surf." gets the heading "What". */
export function splitParagraphs(text: string): NoticeParagraph[] {
  return unwrapLines(text)
    .split(/\n{2,}/)
    .map(paragraph => {
      const [, label, body] = LABELLED_PARAGRAPH_PATTERN.exec(paragraph) ?? [];
      return label && body
        ? { heading: label.charAt(0) + label.slice(1).toLowerCase(), body: body.trim() }
        : { body: paragraph };
    });
}
