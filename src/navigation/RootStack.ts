import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
