import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { queryClient } from './api/queryClient';
import { AppErrorBoundary } from './components/AppErrorBoundary';
import { LaunchScreen } from './components/LaunchScreen';
import { ToastHost } from './components/ui';
import { useActiveTheme } from './hooks/useActiveTheme';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesContext, type Services } from './services';
import { startApp } from './startApp';

export function App({ services }: { services: Services }) {
  const theme = useActiveTheme();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => setIsStarted(true));
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={theme}>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              {isStarted ? (
                <AppErrorBoundary>
                  <AppNavigation />
                </AppErrorBoundary>
              ) : (
                <LaunchScreen />
              )}
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
