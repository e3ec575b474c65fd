import { useQueries } from '@tanstack/react-query';
import type { ScoutCapture } from '../../../api/generated';
import { RISE_SET_LABELS } from '../../../domain/scout';
import { formatDate, formatTime, getLocalDate } from '../../../domain/time';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { getImageQuery } from '../queries';
import { selectCaptures, useCaptureStore } from '../useCaptureStore';

export interface CaptureItem {
  capture: ScoutCapture;
  /** "Oct 17 · Sunset" or "Oct 17 · 4:10 PM". */
  timeLabel: string;
  /** Undefined while the image loads, and null when that failed. */
  imageUri?: string | null;
}

function formatTimeLabel({ eventType, eventTime, timezone }: ScoutCapture, is24Hour: boolean) {
  const time =
    eventType === 'custom'
      ? formatTime(eventTime, { timezone, is24Hour })
      : RISE_SET_LABELS[eventType];
  return `${formatDate(getLocalDate(eventTime, timezone), 'monthDay')} · ${time}`;
}

export function useCaptureItems(captures: ScoutCapture[], shootId?: string): CaptureItem[] {
  const { is24Hour } = useFormatters().clock;
  const images = useQueries({ queries: captures.map(({ id }) => getImageQuery(id, shootId)) });
  return captures.map((capture, index) => ({
    capture,
    timeLabel: formatTimeLabel(capture, is24Hour),
    imageUri: images[index]?.isError ? null : images[index]?.data,
  }));
}

export function useStoredCaptureItems(): CaptureItem[] {
  const { id: userId } = useCurrentUser();
  return useCaptureItems(useCaptureStore(state => selectCaptures(state, userId)));
}
