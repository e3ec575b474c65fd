import { focusManager } from '@tanstack/react-query';
import { defineControl, recordActivity } from '../controls';

/** Adds the panel control of a permission whose prompt the simulated user accepts. */
export function definePromptedPermission(label: string) {
  const control = defineControl(label, ['undetermined', 'granted', 'denied']);
  // On a phone a permission changes outside the app, which then regains focus.
  control.subscribe(() => focusManager.onFocus());

  return {
    control,
    getPermission: async () => control.getValue(),
    async requestPermission() {
      if (control.getValue() === 'undetermined') {
        recordActivity({ kind: 'Permission prompt', text: label });
        control.setValue('granted');
      }
      return control.getValue();
    },
  };
}
