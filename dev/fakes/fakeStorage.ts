import type { KeyValueStorage } from '@data/adapters';

/** Android's limits for AsyncStorage. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;
const MAX_TOTAL_LENGTH = 6 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Called before each operation. Returning true makes it reject. */
  shouldFail: (operation: 'read' | 'write', key: string) => boolean;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();

  function assertAvailable(operation: 'read' | 'write', key: string): void {
    if (storage.shouldFail(operation, key))
      throw new Error(`Simulated ${operation} failure for ${key}`);
  }

  const storage: FakeStorage = {
    values,
    shouldFail: () => false,
    async getItem(key) {
      assertAvailable('read', key);
      const value = values.get(key) ?? null;
      if (value && value.length > MAX_READABLE_VALUE_LENGTH)
        throw new Error(`Row ${key} is too big`);
      return value;
    },
    async setItem(key, value) {
      assertAvailable('write', key);
      const otherLength = [...values].reduce(
        (sum, [otherKey, text]) => sum + (otherKey === key ? 0 : text.length),
        0,
      );
      if (otherLength + value.length > MAX_TOTAL_LENGTH) throw new Error('The database is full');
      values.set(key, value);
    },
    async removeItem(key) {
      assertAvailable('write', key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
