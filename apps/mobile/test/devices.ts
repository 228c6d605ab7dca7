// Stand-ins for the native modules, under every Jest test.
import { afterAll, jest } from '@jest/globals';
import { eraseDatabases } from './expo-sqlite';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
jest.mock('expo-notifications', () => require('./expo-notifications'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-manipulator', () => require('./files').imageManipulator);
jest.mock('expo-document-picker', () => require('./files').documentPicker);
jest.mock('expo-sharing', () => require('./files').sharing);
jest.mock('react-native-image-crop-picker', () => require('./files').imagePicker);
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
