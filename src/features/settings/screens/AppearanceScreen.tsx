import { useIsPro } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/routes';
import { useThemeChoice } from '../hooks/useThemeChoice';
import { AppearanceView } from './AppearanceScreen.view';

export function AppearanceScreen({ navigation }: ScreenProps<'Appearance'>) {
  const isPro = useIsPro();
  const { themeName, selectTheme } = useThemeChoice();

  return (
    <AppearanceView
      selectedThemeName={themeName}
      isPro={isPro}
      onSelect={selectTheme}
      onBack={navigation.goBack}
    />
  );
}
