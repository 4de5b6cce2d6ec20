import { Directory } from 'expo-file-system';

import { createDeviceServices } from '../../src/device/createDeviceServices';

// These modules call native code when they are imported.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));
jest.mock('../../assets/generated/movenet-thunder.tflite', () => 1, { virtual: true });

it('defers a storage failure until openDatabase', () => {
  jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
    throw new Error('Disk full');
  });

  const services = createDeviceServices();

  expect(services.openDatabase).toThrow('Disk full');
});
