import type { ThemeName } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { usePaywall } from '../../../hooks/usePaywall';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import { useThemeStore } from '../../../store/useThemeStore';
import { SPECIALTY_THEME_NAMES, THEME_OPTIONS } from '../themeOptions';

export function useThemeChoice() {
  const storedThemeName = useThemeStore(state => state.themeName);
  const isPro = useIsPro();
  const { requirePro } = usePaywall();
  const { mutate: updateUser } = useUpdateUser();

  async function selectTheme(themeName: ThemeName) {
    const reason = `The ${THEME_OPTIONS[themeName].label} theme needs Pro.`;
    if (SPECIALTY_THEME_NAMES.includes(themeName) && !(await requirePro(reason))) {
      return;
    }
    useThemeStore.setState({ themeName });
    updateUser(
      { theme: themeName },
      { onError: () => showToast({ message: 'Theme changed on this phone only.' }) },
    );
  }

  const isLocked = !isPro && SPECIALTY_THEME_NAMES.includes(storedThemeName);
  return { themeName: isLocked ? 'system' : storedThemeName, selectTheme } as const;
}
