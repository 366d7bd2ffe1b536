import type { Collection, Identified } from '@data/cache/collection';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../common/services';
import { useResource } from '../../common/useResource';

interface RecordChoicesOptions<Item, Copy> {
  collection: Collection<Item>;
  /** A filed plan's copies, which replace the saved records with the same ids. */
  copies: Copy[];
  selectedIds: string[];
  onSelectionChange: (ids: string[]) => void;
}

/** Returns the records that a plan can refer to, and deselects any that have been deleted. */
export function useRecordChoices<Item extends Identified, Copy extends Identified>({
  collection,
  copies,
  selectedIds,
  onSelectionChange,
}: RecordChoicesOptions<Item, Copy>): (Item | Copy)[] {
  const { data, fetchStatus } = useResource(collection);
  const choices = [
    ...new Map([...(data ?? []), ...copies].map((item) => [item.id, item])).values(),
  ];

  const existingIds = selectedIds.filter((selectedId) =>
    choices.some(({ id }) => id === selectedId),
  );
  const hasDeletedId = fetchStatus === 'succeeded' && existingIds.length < selectedIds.length;
  const removeDeletedIds = useEffectEvent(() => onSelectionChange(existingIds));
  useEffect(() => {
    if (hasDeletedId) removeDeletedIds();
  }, [hasDeletedId]);
  return choices;
}

/** Returns a function that opens the form at `formPath` above the editor, which stays mounted. */
export function useRecordCreation<Item>(
  collection: Collection<Item>,
  formPath: string,
  onCreated: (id: string) => void,
): () => void {
  const { device } = useServices().adapters;
  const [newId, setNewId] = useState('');
  const isCreated = useStore(collection, () => collection.findItem(newId) !== undefined);
  const reportCreation = useEffectEvent(() => onCreated(newId));
  useEffect(() => {
    if (isCreated) reportCreation();
  }, [isCreated]);

  return () => {
    const id = device.createUuid();
    setNewId(id);
    router.push(`${formPath}?newId=${id}`);
  };
}
