import { isNotFoundError } from '../api/ApiError';
import type { ApiClient } from '../api/apiClient';
import { logFailure } from '../tasks';
import type { Collection, Identified } from './collection';

export interface SavedRecords<Item, Input> extends Collection<Item> {
  /** Creates or updates the record `id`. A form generates the id once, so a retry adds no copy. */
  saveRecord(id: string, input: Input): Promise<Item>;
  deleteRecord(id: string): Promise<void>;
}

/** Adds the create, update and delete requests under `path` to `collection`. */
export function createSavedRecords<Item extends Identified, Input extends object>(
  api: ApiClient,
  path: string,
  collection: Collection<Item>,
): SavedRecords<Item, Input> {
  const postedIds = new Set<string>();

  async function sendRecord(id: string, input: Input): Promise<Item> {
    const isValidResult = (result: Partial<Item>): boolean => result.id === id;
    if (!collection.findItem(id)) {
      const isRetry = postedIds.has(id);
      postedIds.add(id);
      const created = await api.sendRequest({
        method: 'POST',
        path,
        body: { ...input, id },
        isValidResult,
      });
      // A repeated POST returns the first attempt's record, which lacks any edits made since.
      if (!isRetry) return created;
    }
    return api.sendRequest({ method: 'PUT', path: `${path}/${id}`, body: input, isValidResult });
  }

  return {
    ...collection,
    async saveRecord(id, input) {
      const record = await sendRecord(id, input);
      await collection.upsertItem(record).catch(logFailure);
      return record;
    },
    async deleteRecord(id) {
      await api.sendRequest({ method: 'DELETE', path: `${path}/${id}` }).catch((error) => {
        if (!isNotFoundError(error)) throw error;
      });
      await collection.removeItem(id).catch(logFailure);
    },
  };
}
