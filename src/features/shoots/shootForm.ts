import { z } from 'zod';
import { ShootType, type Location, type Place, type Shoot } from '../../api/generated';
import { findSamePosition } from '../../domain/coordinates';
import {
  findEndError,
  getDefaultRange,
  getPrefillRange,
  shootNotesSchema,
  shootTitleSchema,
  suggestTitle,
  toTimeRange,
} from '../../domain/shoots';
import { DAY_MS, HOUR_MS, type TimeRange } from '../../domain/time';
import type { ShootPrefill } from '../../types/routes';
import { toPlace } from '../../utils/toPlace';
import type { NewShootFields, ShootChanges } from './sync/editQueue';

export const shootFormSchema = z
  .object({
    title: shootTitleSchema,
    categoryId: z.string().nullable(),
    place: z.custom<Place | null>().refine(place => place !== null, 'Choose a location.'),
    start: z.number(),
    end: z.number(),
    savedAsDone: z.boolean(),
    shootType: z.enum(ShootType).nullable(),
    boardId: z.string().nullable(),
    notes: shootNotesSchema,
    notifyPreShoot: z.boolean(),
    notifyScoreChange: z.boolean(),
  })
  .superRefine((values, context) => {
    const message = findEndError(values);
    if (message) {
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
  });

export type ShootFormValues = z.input<typeof shootFormSchema>;
export type ValidShootValues = z.output<typeof shootFormSchema>;
export type NotificationFieldName = 'notifyPreShoot' | 'notifyScoreChange';

/** The fields that the form and the API hold in the same shape, and that merge on their own. */
const PLAIN_FIELD_NAMES = [
  'title',
  'categoryId',
  'shootType',
  'boardId',
  'notes',
  'notifyPreShoot',
  'notifyScoreChange',
] as const;

export function getBlankValues(place: Place | undefined, now: number): ShootFormValues {
  const sameHourTomorrow = Math.ceil(now / HOUR_MS) * HOUR_MS + DAY_MS;
  const range = place
    ? getDefaultRange(place, now)
    : { start: sameHourTomorrow, end: sameHourTomorrow + 2 * HOUR_MS };
  return {
    ...range,
    title: '',
    categoryId: null,
    place: place ?? null,
    savedAsDone: false,
    shootType: null,
    boardId: null,
    notes: '',
    notifyPreShoot: true,
    notifyScoreChange: true,
  };
}

export function getPrefilledValues(prefill: ShootPrefill, now: number): ShootFormValues {
  const range = getPrefillRange(toTimeRange(prefill), now);
  return {
    ...getBlankValues(prefill.place, now),
    ...range,
    title: prefill.title ?? suggestTitle(prefill.place, range),
    shootType: prefill.shootType ?? null,
  };
}

export function getShootValues(shoot: Shoot): ShootFormValues {
  return {
    ...toTimeRange(shoot),
    title: shoot.title,
    categoryId: shoot.categoryId,
    place: shoot.location,
    savedAsDone: shoot.savedAsDone,
    shootType: shoot.shootType ?? null,
    boardId: shoot.boardId,
    notes: shoot.notes,
    notifyPreShoot: shoot.notifyPreShoot,
    notifyScoreChange: shoot.notifyScoreChange,
  };
}

export function toScheduleFields({ start, end }: TimeRange, savedAsDone = false) {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString(), savedAsDone };
}

function toLocationFields(place: Place, savedLocations: Location[]) {
  const locationId = findSamePosition(savedLocations, place)?.id ?? null;
  return { location: toPlace(place), locationId };
}

export function toNewShootFields(
  { place, ...values }: ValidShootValues,
  savedLocations: Location[],
): NewShootFields {
  return {
    ...values,
    ...toScheduleFields(values, values.savedAsDone),
    ...toLocationFields(place, savedLocations),
  };
}

/** Returns only what the user changed, so that edits made elsewhere to other fields survive. */
export function getShootChanges(
  initialValues: ShootFormValues,
  values: ValidShootValues,
  savedLocations: Location[],
): ShootChanges {
  const isChanged = (name: keyof ShootFormValues) =>
    JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
  const isRescheduled = isChanged('start') || isChanged('end') || isChanged('savedAsDone');
  return {
    ...Object.fromEntries(PLAIN_FIELD_NAMES.filter(isChanged).map(name => [name, values[name]])),
    ...(isRescheduled && toScheduleFields(values, values.savedAsDone)),
    ...(isChanged('place') && toLocationFields(values.place, savedLocations)),
  };
}
