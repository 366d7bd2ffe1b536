import { setItemAsync } from 'expo-secure-store';

import { secretStorage } from './secretStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('a secret is written so that a locked phone can read it', async () => {
  await secretStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});
