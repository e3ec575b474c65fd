import styled from 'styled-components/native';
import { TimeBand } from '../../../api/generated';
import { SwitchRow, Text } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { TIME_BANDS, toggleTimeBand } from '../timeBands';
import type { PreferenceFieldsProps } from './fieldsProps';

export function TimeBandFields({ values: { timeBands }, onChange }: PreferenceFieldsProps) {
  const { formatTimeRange } = useFormatters('UTC');

  return (
    <>
      <Text variant="small" color="textMuted">
        Best windows are suggested only at these times. Leave all off for any time. Scores stay the
        same.
      </Text>
      <Switches>
        {Object.values(TimeBand).map(band => {
          const { label, startHour, endHour } = TIME_BANDS[band];
          return (
            <SwitchRow
              key={band}
              title={label}
              subtitle={formatTimeRange({ start: startHour * HOUR_MS, end: endHour * HOUR_MS })}
              value={timeBands.includes(band)}
              onValueChange={() => onChange({ timeBands: toggleTimeBand(timeBands, band) })}
            />
          );
        })}
      </Switches>
    </>
  );
}

// The rows bring their own padding, so they extend to the edges of the card.
const Switches = styled.View`
  margin: 0 -${({ theme }) => theme.spacing.lg}px;
`;
