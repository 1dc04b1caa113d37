import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { languageOf } from '../../i18n';
import { createDevice, haptics } from '../device';
import { createStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getBundleId: () => 'id.sambung.app',
}));
jest.mock('react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'id', countryCode: 'ID', languageTag: 'id-ID', isRTL: false },
    { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
  ],
}));

it('reads the app’s version and the phone’s first language', () => {
  const device = createDevice();
  expect([device.appVersion, languageOf(device.locale())]).toEqual(['1.2.3', 'id']);
});

it.each([
  ['android', 'clockTick', 'contextClick'],
  ['ios', 'selection', 'impactLight'],
])('uses the system’s own haptics on %s', (os, tick, tap) => {
  jest.replaceProperty(Platform, 'OS', os);
  trigger.mockClear();
  haptics.tick();
  haptics.tap();
  expect(trigger.mock.calls).toEqual([[tick], [tap]]);
});

it('reads back what it stored, and null for a key that it has not', async () => {
  const storage = createStorage();
  await storage.write('settings', '{}');
  expect([await storage.read('settings'), await storage.read('other')]).toEqual(['{}', null]);
});
