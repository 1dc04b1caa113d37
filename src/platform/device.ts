import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { Device, Haptics } from '../services/device';

export const createDevice = (): Device => ({
  appVersion: getVersion(),
  locale: () => getLocales()[0].languageTag,
});

export const haptics: Haptics = { tick: () => trigger('selection'), tap: () => trigger('impactLight') };
