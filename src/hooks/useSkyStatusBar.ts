import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Keeps the status bar light while a screen with a sky behind it has the focus. */
export function useSkyStatusBar(): void {
  const { isDark } = useTheme();
  useFocusEffect(
    useCallback(() => {
      StatusBar.setBarStyle('light-content');
      return () => StatusBar.setBarStyle(isDark ? 'light-content' : 'dark-content');
    }, [isDark]),
  );
}
