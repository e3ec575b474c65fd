import type { ThemeName } from '../../api/generated';

export const STANDARD_THEME_NAMES: ThemeName[] = ['system', 'light', 'dark'];
export const SPECIALTY_THEME_NAMES: ThemeName[] = ['nightVision', 'goldenHour', 'fullSun'];

export const THEME_OPTIONS: Record<ThemeName, { label: string; description: string }> = {
  system: { label: 'System', description: 'Follows your phone' },
  light: { label: 'Light', description: 'Bright and clean' },
  dark: { label: 'Dark', description: 'Easy on the eyes' },
  nightVision: { label: 'Night Vision', description: 'Red on black, for dark skies' },
  goldenHour: { label: 'Golden Hour', description: 'Warm tones all day' },
  fullSun: { label: 'Full Sun', description: 'Maximum contrast for glare' },
};
