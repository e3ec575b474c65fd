import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { Place } from '../../../api/generated';
import { getLocalDate, getLocalTime, getZonedInstant, type TimeRange } from '../../../domain/time';
import { useServices } from '../../../services';
import { toPlace } from '../../../utils/toPlace';
import { shootFormSchema, type NotificationFieldName, type ShootFormValues } from '../shootForm';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export function useShootForm(initialValues: ShootFormValues) {
  const { regionalSettings } = useServices();
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(shootFormSchema),
    defaultValues: initialValues,
  });
  const [place, start, end, shootType] = watch(['place', 'start', 'end', 'shootType']);
  const [notifyPreShoot, notifyScoreChange] = watch(['notifyPreShoot', 'notifyScoreChange']);
  const timezone = place?.timezone ?? regionalSettings.getTimeZone();

  function setRange(range: TimeRange) {
    setValue('start', range.start, USER_CHANGE);
    setValue('end', range.end, USER_CHANGE);
  }

  /** A place in another zone keeps the times that the form shows: 5 PM stays 5 PM. */
  function setPlace(newPlace: Place) {
    function keepClockTime(time: number) {
      const { hour, minute } = getLocalTime(time, timezone);
      return getZonedInstant(getLocalDate(time, timezone), newPlace.timezone, hour, minute);
    }
    setValue('place', toPlace(newPlace), USER_CHANGE);
    setRange({ start: keepClockTime(start), end: keepClockTime(end) });
  }

  return {
    control,
    errors: formState.errors,
    isDirty: formState.isDirty,
    notifications: { notifyPreShoot, notifyScoreChange },
    place,
    range: { start, end },
    shootType,
    timezone,
    handleSubmit,
    setCategoryId: (categoryId: string) => setValue('categoryId', categoryId, USER_CHANGE),
    setNotification: (name: NotificationFieldName, isOn: boolean) =>
      setValue(name, isOn, USER_CHANGE),
    setPlace,
    setRange,
  };
}

export type ShootForm = ReturnType<typeof useShootForm>;
