import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useTheme } from 'styled-components/native';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { resolveZoneName } from '../../domain/time';
import type { DateTimePickerProps } from '../dateTimePicker';

function IosPicker(props: DateTimePickerProps) {
  const theme = useTheme();
  return (
    <DateTimeSheet
      {...props}
      renderInput={(time, setTime) => (
        <SystemDateTimePicker
          mode="datetime"
          display="inline"
          value={new Date(time)}
          timeZoneName={resolveZoneName(props.timezone)}
          accentColor={theme.colors.primary}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setTime(date.getTime())}
        />
      )}
    />
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidPicker({ visible, value, timezone, onConfirm, onCancel }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const options = {
      timeZoneName: resolveZoneName(timezone),
      onDismiss: onCancel,
      onError: onCancel,
    };
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: date,
        is24Hour: uses24HourClock(),
        onValueChange: (_event, dateTime) => onConfirm(dateTime.getTime()),
      });
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value: new Date(value),
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => {
    if (visible) {
      openDialogs();
    }
  }, [visible]);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
