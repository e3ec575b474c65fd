import { DateTime } from 'luxon';
import type { CSSProperties } from 'react';
import { useTheme } from 'styled-components/native';
import { DateTimeSheet } from '../../src/components/DateTimeSheet';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** The browser's own input, labelled "Date and time", which takes values like 2027-01-16T17:30. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const theme = useTheme();
  const zone = props.timezone;
  const style: CSSProperties = {
    alignSelf: 'stretch',
    background: theme.colors.background,
    border: `1px solid ${theme.colors.border}`,
    borderRadius: theme.radii.control,
    color: theme.colors.text,
    colorScheme: theme.isDark ? 'dark' : 'light',
    font: '20px system-ui',
    padding: theme.spacing.lg,
  };

  return (
    <DateTimeSheet
      {...props}
      renderInput={(time, setTime) => (
        <input
          key={props.value}
          type="datetime-local"
          aria-label="Date and time"
          style={style}
          defaultValue={DateTime.fromMillis(time, { zone }).toFormat("yyyy-MM-dd'T'HH:mm")}
          onChange={event => {
            const dateTime = DateTime.fromISO(event.target.value, { zone });
            if (dateTime.isValid) {
              setTime(dateTime.toMillis());
            }
          }}
        />
      )}
    />
  );
}
