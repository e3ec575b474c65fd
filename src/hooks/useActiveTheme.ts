import { useColorScheme } from 'react-native';
import { useThemeStore } from '../store/useThemeStore';
import { themes, type Theme } from '../theme';
import { useIsPro } from './useCurrentUser';

/** Resolves the chosen theme. Without Pro, a specialty theme falls back to the system's. */
export function useActiveTheme(): Theme {
  const themeName = useThemeStore(state => state.themeName);
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const isPro = useIsPro();
  const availableThemes: Partial<Record<string, Theme>> = isPro
    ? themes
    : { light: themes.light, dark: themes.dark };
  return availableThemes[themeName] ?? systemTheme;
}
