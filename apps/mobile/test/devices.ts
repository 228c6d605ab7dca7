// Stand-ins for the native modules, under every Jest test.
import { afterAll, jest } from '@jest/globals';
import { eraseDatabases } from './expo-sqlite';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
jest.mock('expo-notifications', () => require('./expo-notifications'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterAll(eraseDatabases);
