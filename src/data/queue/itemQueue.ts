import type { Identified } from '../cache/collection';
import type { JsonStorage } from '../storage/jsonStorage';
import { createPersistentStore, type PersistentStore } from '../storage/persistentStore';
import type { UploadOutcome } from './uploadRequests';

export type Refused<Item> = Item & { refusalMessage: string };

export interface ItemQueueState<Item> {
  unsent: Item[];
  /** The items that the server refused, until the user dismisses them. */
  refused: Refused<Item>[];
}

/** A stored queue of trip actions or reports. */
export interface ItemQueue<Item> extends Omit<
  PersistentStore<ItemQueueState<Item>>,
  'updateState'
> {
  appendItem(item: Item): Promise<void>;
  peekItem(): Promise<Item | undefined>;
  /** Removes `item` from `unsent`. A refused item moves to `refused` in the same write. */
  settleItem(item: Item, outcome: UploadOutcome<unknown>): Promise<void>;
  dismissRefusal(id: string): Promise<void>;
}

export function createItemQueue<Item extends Identified>(
  storage: JsonStorage,
  key: string,
): ItemQueue<Item> {
  const { updateState, ...store } = createPersistentStore<ItemQueueState<Item>>(storage, key, {
    unsent: [],
    refused: [],
  });

  return {
    ...store,
    appendItem: (item) => updateState((state) => ({ ...state, unsent: [...state.unsent, item] })),
    async peekItem() {
      await store.loadState();
      return store.getState().unsent[0];
    },
    settleItem: (item, outcome) =>
      updateState((state) => {
        const unsent = state.unsent.filter(({ id }) => id !== item.id);
        if (unsent.length === state.unsent.length) return state;
        const refused =
          'result' in outcome ? state.refused : [...state.refused, { ...item, ...outcome }];
        return { unsent, refused };
      }),
    dismissRefusal: (id) =>
      updateState((state) => ({
        ...state,
        refused: state.refused.filter((item) => item.id !== id),
      })),
  };
}
