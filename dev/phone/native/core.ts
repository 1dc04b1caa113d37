import type { App } from './app';
import { ignore, ignoring } from './runtime';

export const constants = (values: object) => ({ ...values, getConstants: () => values });
export const EMITTER = ignoring('addListener', 'removeListeners');

const ignoringAllBut = (methods: object) =>
  new Proxy(methods, { get: (_, name) => Reflect.get(methods, name) ?? ignore });

interface Exception {
  message: string;
  stack: { methodName: string; file: string; lineNumber: number }[];
}

/** React appends the whole tree of components to a message, after an empty line. */
const describe = ({ message, stack }: Exception) =>
  message.split('\n\n')[0] +
  stack.map(at => `\n  at ${at.methodName} (${at.file}:${at.lineNumber})`).join('');

const sizeOfPng = (png: Buffer) => ({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) });

/** Of the oldest phones that the app runs on. */
const SYSTEM_VERSIONS = { android: { Version: 24 }, ios: { osVersion: '15.1', interfaceIdiom: 'phone' } };

/** React Native's own native modules. */
export function coreModules({ js, phone, surface }: App) {
  const { platform, screen } = phone.model;
  return {
    // Each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: ignoringAllBut({}),
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: ignoringAllBut({
      startAnimatingNode: (_id: number, _node: number, _config: object, end: (how: object) => void) =>
        js.later(() => end({ finished: true })),
    }),
    NativeDOMCxx: surface.dom,
    NativeMicrotasksCxx: { queueMicrotask: js.queueMicrotask },
    PlatformConstants: constants({
      ...SYSTEM_VERSIONS[platform],
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: constants({ scriptURL: null }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    ExceptionsManager: { reportException: (exception: Exception) => js.complain(describe(exception)) },
    KeyboardObserver: EMITTER,
    LinkingManager: EMITTER,
    AppState: { ...EMITTER, ...constants({ initialAppState: 'active' }), ...ignoring('getCurrentAppState') },
    Appearance: { ...EMITTER, ...ignoring('setColorScheme'), getColorScheme: () => 'light' },
    StatusBarManager: ignoringAllBut(constants({})),
    ImageLoader: {
      getSize: js.promising((uri: string) => {
        const size = sizeOfPng(phone.disk.read(uri.replace('file://', '')));
        return platform === 'ios' ? [size.width, size.height] : size;
      }),
    },
    PermissionsAndroid: {
      checkPermission: js.promising(() => false),
      requestMultiplePermissions: js.promising(([first]: string[]) => ({ [first]: 'granted' })),
    },
    ShareModule: { share: js.promising(({ message }: { message: string }) => phone.shared.push(message)) },
    ActionSheetManager: {
      showShareActionSheetWithOptions: ({ message }: { message: string }) => phone.shared.push(message),
    },
    HeadlessJsTaskSupport: ignoring('notifyTaskFinished'),
  };
}
