import { createHash } from 'node:crypto';
import { basename } from 'node:path';
import { version } from '../../../package.json';
import type { App } from './app';
import { constants, EMITTER } from './core';
import { ignore, ignoring } from './runtime';

const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const MONAS = { latitude: -6.1754, longitude: 106.8272 };

interface Entry {
  key: string;
  value: string;
}

/** The native modules of the app's libraries. */
export function libraryModules({ js, phone }: App) {
  const { screen, language } = phone.model;
  return {
    RNAsyncStorage: {
      getValues: js.promising((_database: string, keys: string[]) =>
        keys.map(key => ({ key, value: phone.records.get(key) })),
      ),
      setValues: js.promising((_database: string, entries: Entry[]) =>
        entries.forEach(({ key, value }) => phone.records.set(key, value)),
      ),
    },
    RNFSManager: {
      ...EMITTER,
      RNFSDocumentDirectoryPath: '/documents',
      mkdir: js.promising(ignore),
      readDir: js.promising(() => [...phone.files.keys()].map(path => ({ name: basename(path) }))),
      stat: js.promising((path: string) => ({ size: phone.readFile(path).length })),
      readFile: js.promising((path: string) => phone.readFile(path).toString('base64')),
      hash: js.promising((path: string, kind: string) =>
        createHash(kind).update(phone.readFile(path)).digest('hex'),
      ),
      unlink: js.promising((path: string) => phone.files.delete(path)),
      downloadFile: js.promising(({ fromUrl, toFile }: Record<string, string>) => {
        const body = phone.hosts.get(fromUrl);
        if (body) phone.files.set(toFile, body);
        return { statusCode: body ? 200 : 404 };
      }),
    },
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
    RNDeviceInfo: { ...EMITTER, appVersion: version },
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
