import type { Position } from '@core/geo/position';
import { router } from 'expo-router';

import { useServices } from '../common/services';

/** Returns a function that opens New report. With `pin`, the report starts pinned there. */
export function useStartReport(): (pin?: Position) => void {
  const { draft } = useServices().reports;
  return (pin) => {
    draft.startDraft(pin);
    router.navigate('/reports/new');
  };
}
