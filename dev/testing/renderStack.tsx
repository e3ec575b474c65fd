import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '../../src/types/routes';
import { renderWithProviders } from './renderWithProviders';

export const TestStack = createNativeStackNavigator<RootStackParamList>();

/** Renders `TestStack.Screen` elements in a real navigator, starting at the first one. */
export function renderStack(
  screens: ReactNode,
  options?: Parameters<typeof renderWithProviders>[1],
) {
  return renderWithProviders(
    <TestStack.Navigator screenOptions={{ headerShown: false }}>{screens}</TestStack.Navigator>,
    options,
  );
}
