import { useMemo, useState } from 'react';
import type { Place } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import {
  canCountDownTo,
  findUpcomingEvents,
  MAX_COUNTDOWN_MS,
  REMINDER_LEAD_MS,
  type UpcomingEvent,
} from '../../../domain/scout';
import { formatDuration } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import { useCountdown } from '../hooks/useCountdown';
import { CountdownSheetView, type CountdownFailure } from './CountdownSheet.view';

export function CountdownSheet({ place, onClose }: { place: Place; onClose: () => void }) {
  const { systemSettings } = useServices();
  const now = useNow();
  const { formatTime, formatZoneLabel } = useFormatters(place.timezone);
  const { formatTime: formatPhoneTime } = useFormatters();
  const { target, startCountdown, stopCountdown } = useCountdown();
  const [failure, setFailure] = useState<CountdownFailure>();
  const events = useMemo(() => findUpcomingEvents(place, now), [place, now]);

  const { submit } = useSubmission(async ({ label, time }: UpcomingEvent) => {
    // The Lock Screen cuts long text, so the time comes first.
    const detail = [formatTime(time), formatZoneLabel(time), place.name]
      .filter(Boolean)
      .join(' · ');
    const message = canCountDownTo(time, Date.now())
      ? `Counting down to ${label.toLowerCase()} on your Lock Screen`
      : `${label} is over ${formatDuration(MAX_COUNTDOWN_MS)} away, so you’ll get a reminder at ${formatPhoneTime(time - REMINDER_LEAD_MS)}.`;
    const outcome = await startCountdown({ title: label, detail, time }).catch(
      () => 'error' as const,
    );
    if (outcome === 'started') {
      onClose();
      showToast({ tone: 'success', message });
    } else {
      setFailure(outcome);
    }
  });

  return (
    <CountdownSheetView
      events={events}
      timezone={place.timezone}
      now={now}
      target={target}
      failure={failure}
      onSelect={submit}
      onStop={stopCountdown}
      onOpenSettings={() => systemSettings.openAppSettings()}
      onClose={onClose}
    />
  );
}
