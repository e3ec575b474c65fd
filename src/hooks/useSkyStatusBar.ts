import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'react-native';

function applyLightStatusBar() {
  const entry = StatusBar.pushStackEntry({ barStyle: 'light-content' });
  return () => StatusBar.popStackEntry(entry);
}

/** Keeps the status bar light while a screen with a sky behind it has the focus. */
export function useSkyStatusBar(): void {
  useFocusEffect(applyLightStatusBar);
}
