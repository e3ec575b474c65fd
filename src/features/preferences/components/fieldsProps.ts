import type { Preferences } from '../../../api/generated';

export interface PreferenceFieldsProps {
  values: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
}
