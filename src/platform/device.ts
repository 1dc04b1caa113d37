import { Appearance, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { Device, Haptics } from '../services/device';

export const createDevice = (): Device => ({
  appVersion: getVersion(),
  locale: () => getLocales()[0].languageTag,
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
});

// Android's two obey the phone's touch-feedback setting. The library's others drive the motor directly.
export const haptics: Haptics = {
  tick: () => trigger(Platform.OS === 'android' ? 'clockTick' : 'selection'),
  tap: () => trigger(Platform.OS === 'android' ? 'contextClick' : 'impactLight'),
};
