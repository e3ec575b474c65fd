import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'styled-components/native';
import { queryClient } from '../../src/api/queryClient';
import { ServicesContext, type Services } from '../../src/services';
import { themes, type ThemeName } from '../../src/theme';
import { fakeServices } from '../fakes';

interface FakeAppProvidersProps {
  services?: Services;
  themeName?: ThemeName;
  children: ReactNode;
}

/** The app's providers, with fake services, around one story or one component under test. */
export function FakeAppProviders({
  services = fakeServices,
  themeName = 'light',
  children,
}: FakeAppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider theme={themes[themeName]}>
            <NavigationContainer>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
          </ThemeProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
