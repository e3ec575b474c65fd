import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import type { Shoot } from '../../../../api/generated';
import {
  AdaptiveRow,
  Banner,
  Column,
  FieldError,
  PressableField,
  Text,
  useIsStacked,
} from '../../../../components/ui';
import {
  findEndError,
  formatShootDate,
  formatShootHours,
  toTimeRange,
} from '../../../../domain/shoots';
import { HOUR_MS } from '../../../../domain/time';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServices } from '../../../../services';
import type { ShootForm } from '../../hooks/useShootForm';

const FIELD_LABELS = { start: 'Starts', end: 'Ends' };

interface ScheduleFieldsProps {
  form: ShootForm;
  hasPastStart: boolean;
  overlappingShoot?: Shoot;
  now: number;
}

export function ScheduleFields({ form, hasPastStart, overlappingShoot, now }: ScheduleFieldsProps) {
  const { DateTimePicker } = useServices();
  const { range, timezone } = form;
  const { clock, formatTime, formatZoneLabel } = useFormatters(timezone);
  const [openField, setOpenField] = useState<'start' | 'end'>();
  const isStacked = useIsStacked();
  const zoneLabel = formatZoneLabel(range.start);
  const errors = {
    start: hasPastStart
      ? 'This start has passed. Change it, or save the shoot as done.'
      : undefined,
    end: form.errors.end?.message,
  };

  function handleConfirm(time: number) {
    const duration = findEndError(range) ? HOUR_MS : range.end - range.start;
    form.setRange(
      openField === 'start' ? { start: time, end: time + duration } : { ...range, end: time },
    );
    setOpenField(undefined);
  }

  return (
    <Column gap="sm">
      <AdaptiveRow gap="sm" align="flex-start">
        {(['start', 'end'] as const).map(name => (
          <Column key={name} flex={!isStacked} gap="sm">
            <PressableField
              label={FIELD_LABELS[name]}
              value={`${formatShootDate(range[name], timezone, now)}${isStacked ? ', ' : '\n'}${formatTime(range[name])}`}
              invalid={errors[name] !== undefined}
              onPress={() => setOpenField(name)}
            />
            {isStacked && <FieldError message={errors[name]} />}
          </Column>
        ))}
      </AdaptiveRow>
      {!isStacked && <FieldError message={errors.start} />}
      {!isStacked && <FieldError message={errors.end} />}
      {zoneLabel && (
        <Text variant="caption" color="textMuted">
          Shown in {zoneLabel}
        </Text>
      )}
      {overlappingShoot && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          title="Overlaps another shoot"
          message={`${overlappingShoot.title}, ${formatShootHours(toTimeRange(overlappingShoot), clock)}`}
        />
      )}
      <DateTimePicker
        visible={openField !== undefined}
        title={FIELD_LABELS[openField ?? 'start']}
        value={range[openField ?? 'start']}
        timezone={timezone}
        onConfirm={handleConfirm}
        onCancel={() => setOpenField(undefined)}
      />
    </Column>
  );
}
