import type {
  Preferences,
  PreferencesUpdate,
  ShootType,
  UserPreferences,
} from '../../api/generated';

/** Unsaved edits. They are kept apart from the saved values, which a plan change can replace. */
export interface PreferenceEdits {
  shootType?: ShootType;
  changes: Partial<Preferences>;
}

export interface PreferenceDraft {
  shootType: ShootType;
  values: Preferences;
  isDirty: boolean;
  isPreset: boolean;
  /** Set when the draft cannot be scored or saved. */
  weightsError?: string;
}

function areValuesEqual(first: Preferences, second: Preferences): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function buildDraft(
  saved: UserPreferences,
  { shootType = saved.shootType, changes }: PreferenceEdits,
  isPro: boolean,
): PreferenceDraft {
  const preset = saved.presets[shootType];
  const baseValues = shootType === saved.shootType ? saved.effective : preset;
  const editedValues = { ...baseValues, ...changes };
  const values = isPro ? editedValues : { ...baseValues, weights: editedValues.weights };
  const hasWeight = Object.values(values.weights).some(weight => weight > 0);

  return {
    shootType,
    values,
    isDirty: shootType !== saved.shootType || !areValuesEqual(values, saved.effective),
    isPreset: areValuesEqual(values, preset),
    weightsError: hasWeight ? undefined : 'Set at least one slider above 0.',
  };
}

/** Sends only what the user could edit, so that a Free user's stored Pro values are kept. */
export function buildUpdate(
  saved: UserPreferences,
  { shootType, values }: PreferenceDraft,
  isPro: boolean,
): PreferencesUpdate {
  return {
    shootType: shootType === saved.shootType ? undefined : shootType,
    values: isPro ? values : { weights: values.weights },
  };
}
