import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Keeps the status bar light while a screen with a sky behind it has the focus. */
export function SkyStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
