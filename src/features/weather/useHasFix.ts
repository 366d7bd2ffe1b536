import { useStore } from 'zustand';

import { useServices } from '../common/services';

/** Returns false while tides and alerts describe the map centre instead of the user's position. */
export function useHasFix(): boolean {
  return useStore(useServices().position, (fix) => fix !== null);
}
