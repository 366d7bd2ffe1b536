import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from './services';

/** Returns the id for the record that a form creates: the route's `newId`, or a generated one. */
export function useNewRecordId(): string {
  const { newId } = useLocalSearchParams<{ newId?: string }>();
  const [generatedId] = useState(useServices().adapters.device.createUuid);
  return newId ?? generatedId;
}
