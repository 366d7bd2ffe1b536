import { configure } from '@react-native-community/netinfo';

import './device';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-battery', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('./backgroundTasks', () => ({}));
jest.mock('./filePicker', () => ({}));
jest.mock('./notifications', () => ({}));

test('NetInfo sends no reachability requests', () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
