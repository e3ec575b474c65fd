import type { RadarFrame } from '../../api/generated';
import { formatDuration, HOUR_MS, MINUTE_MS, toMillis } from '../../domain/time';

/** A frame this close to the current time is described as "Now". */
const NOW_TOLERANCE_MS = 2 * MINUTE_MS;

export function findNearestIndex(frames: RadarFrame[], time: number): number {
  const distances = frames.map(frame => Math.abs(toMillis(frame.time) - time));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the index of the newest observation, or 0 when there is none. */
export function findLatestPastIndex(frames: RadarFrame[]): number {
  return Math.max(0, frames.map(frame => frame.kind).lastIndexOf('past'));
}

/** "Now", "In 30 min" or "1 h 15 min ago". */
export function describeOffset(frame: RadarFrame, now: number): string {
  const offset = toMillis(frame.time) - now;
  if (Math.abs(offset) <= NOW_TOLERANCE_MS) {
    return 'Now';
  }
  return offset > 0 ? `In ${formatDuration(offset)}` : `${formatDuration(-offset)} ago`;
}

/** "−2 h", "+1.5 h" or "+20 min". */
function formatAxisOffset(frame: RadarFrame, now: number): string {
  const offset = toMillis(frame.time) - now;
  const distance = Math.abs(offset);
  const amount =
    distance < 45 * MINUTE_MS
      ? formatDuration(distance)
      : `${Math.round((distance / HOUR_MS) * 2) / 2} h`;
  return `${offset < 0 ? '−' : '+'}${amount}`;
}

export interface TimelineLabel {
  text: string;
  /** From 0 at the first frame to 1 at the last. */
  fraction: number;
}

const MIN_LABEL_SPACING = 0.22;

/** Labels the present, both ends of the range that `frames` cover, and +2 h where there is room. */
export function listTimelineLabels(frames: RadarFrame[], now: number): TimelineLabel[] {
  const lastIndex = frames.length - 1;
  const nowIndex = findNearestIndex(frames, now);
  const labels: TimelineLabel[] = [];
  for (const index of [nowIndex, 0, lastIndex, findNearestIndex(frames, now + 2 * HOUR_MS)]) {
    const frame = frames[index];
    const fraction = index / Math.max(lastIndex, 1);
    if (frame && labels.every(label => Math.abs(label.fraction - fraction) >= MIN_LABEL_SPACING)) {
      const isNow = index === nowIndex && Math.abs(toMillis(frame.time) - now) <= 10 * MINUTE_MS;
      labels.push({ fraction, text: isNow ? 'Now' : formatAxisOffset(frame, now) });
    }
  }
  return labels.sort((first, second) => first.fraction - second.fraction);
}
