import { runInContext } from 'node:vm';
import { ignoring, Runtime } from './runtime';

/** Stands for a value on its way between the runtimes. The library's JavaScript packs one level at a time. */
type Packed = object;
type Unpack = (into: Runtime) => any;

const unpackers = new WeakMap<Packed, Unpack>();
const unpack = (packed: Packed, into: Runtime) => unpackers.get(packed)!(into);

function pack(unpacker: Unpack, packed: Packed = { __serializableRef: true }): Packed {
  unpackers.set(packed, unpacker);
  return packed;
}

/** A retained value is made once in each runtime, and so keeps its state there. */
function packRetained(retained: unknown, unpacker: Unpack): Packed {
  const made = new Map<Runtime, unknown>();
  return pack(retained ? into => made.get(into) ?? made.set(into, unpacker(into)).get(into) : unpacker);
}

const primitive = (value?: unknown) => pack(() => value);
const listIn = (into: Runtime, items: Packed[]): unknown[] =>
  into.global.Array.from(items, (item: Packed) => unpack(item, into));
const objectIn = (into: Runtime, fields: Record<string, Packed>) =>
  into.global.Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, unpack(field, into)]));

const PACKERS = {
  String: primitive,
  Number: primitive,
  Boolean: primitive,
  Undefined: primitive,
  Null: () => primitive(null),
  RegExp: (source: string, flags: string) => pack(into => new into.global.RegExp(source, flags)),
  Array: (items: Packed[], retained: boolean) => packRetained(retained, into => listIn(into, items)),
  Set: (items: Packed[]) => pack(into => new into.global.Set(listIn(into, items))),
  Map: (keys: Packed[], values: Packed[]) =>
    pack(into => new into.global.Map(keys.map((key, i) => listIn(into, [key, values[i]])))),
  Object: (fields: {}, retained: boolean) => packRetained(retained, into => objectIn(into, fields)),
  LEGACY: (fields: {}) => pack(into => objectIn(into, fields)),
  Worklet: (fields: {}, retained: boolean) =>
    packRetained(retained, into => into.global.__valueUnpacker(objectIn(into, fields))),
};
const packersNamed = (prefix: string) =>
  Object.fromEntries(Object.entries(PACKERS).map(([kind, packer]) => [prefix + kind, packer]));

interface Shared {
  cell: { value: unknown };
}

/**
 * The native side of Worklets and Reanimated. Worklets run from their source in a second runtime, as on a
 * phone, so one that uses what it cannot reach fails here too. The styles that they work out are not drawn.
 */
export function workletModules(js: Runtime) {
  const ui = new Runtime(js.clock);
  const runOnUi = (worklet: Packed) => unpack(unpack(worklet, ui)(), js);

  const proxy = {
    ...packersNamed('createSerializable'),
    ...ignoring('getStaticFeatureFlag', 'getUIRuntimeHolder', 'getUISchedulerHolder'),
    // They come as code, location and source map.
    loadUnpackersWithCode: (...parts: string[]) =>
      parts.filter((_, i) => i % 3 === 0).forEach(code => runInContext(`(${code})()`, ui.global)),
    createSerializableNonWorkletFunction(real: () => void) {
      const unpacker: Unpack = into =>
        into === js ? real : pack(unpacker, ui.global.__remoteFunctionUnpacker(real.name));
      return pack(unpacker);
    },
    createShareable: (_host: number, initial: Packed, _now: boolean, decorate: Packed) =>
      packRetained(true, () => ui.global.__shareableHostUnpacker(...listIn(ui, [initial, decorate]))),
    createSynchronizable(value: unknown) {
      const cell = { value };
      const unpacker: Unpack = into => into.global.__synchronizableUnpacker(pack(unpacker, { cell }), true);
      return pack(unpacker, { cell });
    },
    synchronizableGetDirty: ({ cell }: Shared) => cell.value,
    synchronizableSetDirty: ({ cell }: Shared, value: unknown) => (cell.value = value),
    synchronizableSetBlocking: ({ cell }: Shared, value: unknown) => (cell.value = value),
    runOnUISync: runOnUi,
    scheduleOnUI: (worklets: Packed, argumentLists: Packed) =>
      ui.later(() => {
        const lists = unpack(argumentLists, ui);
        unpack(worklets, ui).forEach((worklet: Function, i: number) => worklet(...lists[i]));
      }),
    scheduleOnRN: (remote: Packed, args?: Packed) =>
      js.later(() => unpack(remote, js)(...(args ? unpack(args, js) : []))),
    reportFatalErrorOnJS: ui.complain,
  };

  Object.assign(ui.global, {
    ...packersNamed('_createSerializable'),
    ...ignoring('_updateProps', '_maybeFlushUIUpdatesQueue'),
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    __workletsModuleProxy: proxy,
    __drainMicrotasks: ui.runMicrotasks,
    __nativeRequestAnimationFrame: ui.global.requestAnimationFrame,
    _getAnimationTimestamp: ui.global.performance.now,
  });

  const reanimated = ignoring(
    ...['getStaticFeatureFlag', 'setDynamicFeatureFlag', 'markNodeAsRemovable', 'unmarkNodeAsRemovable'],
    ...['setCSSEventHandler', 'registerEventHandler', 'unregisterEventHandler'],
  );
  return {
    WorkletsModule: { installTurboModule: () => (js.global.__workletsModuleProxy = proxy), start() {} },
    ReanimatedModule: { installTurboModule: () => (js.global.__reanimatedModuleProxy = reanimated) },
  };
}
