import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws the app's own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
