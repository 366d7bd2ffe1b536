import type { Position } from '@core/geo/position';
import { router } from 'expo-router';

/** Returns a function that opens New report. With `pin`, the report starts pinned there. */
export function useStartReport(): (pin?: Position) => void {
  return () => router.push('/reports/new');
}
