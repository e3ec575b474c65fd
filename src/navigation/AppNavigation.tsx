import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { SheetHost } from '../components/ui';
import { useSessionStore } from '../store/useSessionStore';
import { useInviteLinkListener } from './inviteLinks';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function AppNavigation() {
  useInviteLinkListener();
  const userId = useSessionStore(state => state.session?.user.id);
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.surface,
        notification: colors.danger,
        primary: colors.primary,
        text: colors.text,
      },
    }),
    [colors, isDark],
  );

  // The key discards the previous account's screens and open sheets.
  return (
    <NavigationContainer key={userId} theme={navigationTheme}>
      <SheetHost>{userId ? <SignedInStack /> : <SignedOutStack />}</SheetHost>
    </NavigationContainer>
  );
}
