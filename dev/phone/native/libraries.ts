import { version } from '../../../package.json';
import type { App } from './app';
import { constants, EMITTER } from './core';
import { BUNDLE_ID } from './disk';
import { ignore, ignoring } from './runtime';

const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const MONAS = { latitude: -6.1754, longitude: 106.8272 };

/** The native modules of the app's libraries. */
export function libraryModules({ js, phone }: App) {
  const { screen, language } = phone.model;
  return {
    RNBackgroundFetch: {
      ...EMITTER,
      configure: js.promising(ignore),
      finish: (taskId: string) => phone.runningTasks.delete(taskId),
    },
    RNFusedLocation: {
      ...EMITTER,
      requestAuthorization: js.promising(() => 'granted'),
      getCurrentPosition: (_options: object, found: (fix: object) => void) =>
        js.later(() => found({ coords: MONAS })),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...screen } },
    }),
    RNDeviceInfo: { ...EMITTER, appVersion: version, bundleId: BUNDLE_ID },
    RNLocalize: { getLocales: () => [{ languageTag: `${language}-ID` }] },
    RNHapticFeedback: ignoring('trigger'),
    RNSModule: {},
    RNGestureHandlerModule: {
      ...ignoring('createGestureHandler', 'setGestureHandlerConfig', 'configureRelations'),
      ...ignoring('dropGestureHandler', 'flushOperations', 'getModuleId'),
      installUIRuntimeBindings: () => true,
    },
  };
}
