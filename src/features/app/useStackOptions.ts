import { useColors } from '@ui/theme';
import type { NativeStackNavigationOptions } from 'expo-router';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
