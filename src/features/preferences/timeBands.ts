import { TimeBand } from '../../api/generated';

/** `startHour` and `endHour` are local clock hours. */
export const TIME_BANDS: Record<TimeBand, { label: string; startHour: number; endHour: number }> = {
  earlyMorning: { label: 'Early morning', startHour: 4, endHour: 8 },
  morning: { label: 'Morning', startHour: 8, endHour: 12 },
  afternoon: { label: 'Afternoon', startHour: 12, endHour: 16 },
  evening: { label: 'Evening', startHour: 16, endHour: 22 },
  night: { label: 'Night', startHour: 22, endHour: 4 },
};

/** Returns the new selection in the order of the day. */
export function toggleTimeBand(selection: TimeBand[], toggledBand: TimeBand): TimeBand[] {
  return Object.values(TimeBand).filter(band =>
    band === toggledBand ? !selection.includes(band) : selection.includes(band),
  );
}

export function summarizeTimeBands(selection: TimeBand[]): string {
  if (selection.length > 2) {
    return `${selection.length} selected`;
  }
  return selection.map(band => TIME_BANDS[band].label).join(', ') || 'Any';
}
