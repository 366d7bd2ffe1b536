import type { KeyValueStorage } from '../adapters';
import { createJsonStorage, type JsonStorage } from './jsonStorage';

/** Increase this, and migrate in `checkStorageFormat`, when a stored value changes shape. */
export const STORAGE_FORMAT_VERSION = 1;

export interface UserStorage {
  /** Data that must survive: the upload queue, the recording, plans and preferences. */
  storage: JsonStorage;
  /** Data that can be fetched again. It is evicted when a write fails. */
  cache: JsonStorage;
}

export function openDeviceStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'dueback/device/');
}

export function openUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal?: AbortSignal,
): UserStorage {
  const prefix = `dueback/users/${userId}/`;
  return {
    storage: createJsonStorage(storage, prefix, signal),
    cache: createJsonStorage(storage, `${prefix}cache/`, signal),
  };
}

export async function deleteUserStorage(
  keyValueStorage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const { storage } = openUserStorage(keyValueStorage, userId);
  await Promise.all((await storage.listKeys()).map(storage.removeValue));
}

/** Records the format version on the first launch, and refuses data from a later version. */
export async function checkStorageFormat(deviceStorage: JsonStorage): Promise<void> {
  const version = await deviceStorage.readValue<number>('formatVersion');
  if (version === null) return deviceStorage.writeValue('formatVersion', STORAGE_FORMAT_VERSION);
  if (version > STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage format ${version} is newer than supported format ${STORAGE_FORMAT_VERSION}`,
    );
  }
}
