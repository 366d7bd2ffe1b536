import type { ApiClient } from '../api/apiClient';
import { createResource, type Resource, type ResourceOptions } from './resource';

export interface Identified {
  id: string;
}

/** A cached list from the API. The mutations change memory first, then reject if storing fails. */
export interface Collection<Item> extends Resource<Item[]> {
  findItem(id: string): Item | undefined;
  upsertItem(item: Item): Promise<void>;
  removeItem(id: string): Promise<void>;
}

export interface CollectionOptions<Item> extends Omit<ResourceOptions<Item[]>, 'fetchData'> {
  api: ApiClient;
  path: string;
  /** Combines the cached copy of an item with a received one. */
  mergeItem?: (cached: Item, received: Item) => Item;
}

function indexById<Item extends Identified>(items: Item[] | null): Map<string, Item> {
  return new Map(items?.map((item) => [item.id, item]));
}

/** Applies to `fetched` the changes made between `beforeFetch` and `current`, which it may lack. */
export function reconcileItems<Item extends Identified>(
  beforeFetch: Item[] | null,
  current: Item[] | null,
  fetched: Item[],
  mergeItem?: (cached: Item, received: Item) => Item,
): Item[] {
  const beforeById = indexById(beforeFetch);
  const currentById = indexById(current);
  const fetchedById = indexById(fetched);
  const addedItems = current?.filter(({ id }) => !beforeById.has(id) && !fetchedById.has(id)) ?? [];
  const retainedItems = fetched.flatMap((item) => {
    const cached = currentById.get(item.id);
    if (!cached) return beforeById.has(item.id) ? [] : [item];
    if (mergeItem) return [mergeItem(cached, item)];
    return [cached === beforeById.get(item.id) ? item : cached];
  });
  return [...retainedItems, ...addedItems];
}

export function createCollection<Item extends Identified>({
  api,
  path,
  mergeItem,
  ...resourceOptions
}: CollectionOptions<Item>): Collection<Item> {
  const resource: Resource<Item[]> = createResource({
    ...resourceOptions,
    async fetchData(beforeFetch) {
      const { items } = await api.sendRequest<{ items: Item[] }>({
        path,
        isValidResult: (result) => Array.isArray(result.items),
      });
      return reconcileItems(beforeFetch, resource.getState().data, items, mergeItem);
    },
  });

  async function updateItems(getNextItems: (items: Item[]) => Item[]): Promise<void> {
    if (resource.getState().data === null) await resource.loadStoredData();
    resource.setData((items) => getNextItems(items ?? []));
    await resource.storeData();
  }

  return {
    ...resource,
    findItem: (id) => resource.getState().data?.find((item) => item.id === id),
    upsertItem: (received) =>
      updateItems((items) =>
        items.some(({ id }) => id === received.id)
          ? items.map((item) =>
              item.id === received.id ? (mergeItem?.(item, received) ?? received) : item,
            )
          : [...items, received],
      ),
    removeItem: (id) => updateItems((items) => items.filter((item) => item.id !== id)),
  };
}
