import type { KeyValueStorage } from '../adapters';

/** Android can write a value of more than 2 MB, but cannot read it back. */
const MAX_VALUE_LENGTH = 900_000;
const CACHE_KEY_SEGMENT = '/cache/';

/** `message` is user-facing text. */
export class StorageError extends Error {
  constructor(cause?: unknown) {
    super('Could not save on this phone. Free some storage and try again.', { cause });
  }
}

/** JSON values under one key prefix. Every method rejects with a `StorageError`. */
export interface JsonStorage {
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

async function evictCaches(storage: KeyValueStorage): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => key.includes(CACHE_KEY_SEGMENT));
  await Promise.all(cacheKeys.map((key) => storage.removeItem(key)));
}

/** After `signal` aborts, every method rejects, so work in flight cannot outlive its session. */
export function createJsonStorage(
  storage: KeyValueStorage,
  prefix: string,
  signal?: AbortSignal,
): JsonStorage {
  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted) throw new StorageError();
    return operation().catch((cause) => Promise.reject(new StorageError(cause)));
  }

  return {
    readValue: (key) =>
      runOperation(async () => JSON.parse((await storage.getItem(prefix + key)) ?? 'null')),
    writeValue: (key, value) =>
      runOperation(async () => {
        const text = JSON.stringify(value);
        if (text.length > MAX_VALUE_LENGTH)
          throw new Error(`The value of ${key} has ${text.length} characters`);
        try {
          await storage.setItem(prefix + key, text);
        } catch {
          // The storage may be full. Caches can be fetched again; queued items cannot.
          await evictCaches(storage);
          await storage.setItem(prefix + key, text);
        }
      }),
    removeValue: (key) => runOperation(() => storage.removeItem(prefix + key)),
    listKeys: () =>
      runOperation(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        return keys.map((key) => key.slice(prefix.length));
      }),
  };
}
