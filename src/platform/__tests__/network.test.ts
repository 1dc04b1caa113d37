import { transformFileSync } from '@babel/core';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

// The libraries' own JavaScript runs here, over stand-ins for their native halves.
const emitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const fetcher = { ...emitter, configure: jest.fn(async () => 2), finish: jest.fn() };
const wifi = { type: 'wifi', isConnected: true };
NativeModules.RNBackgroundFetch = fetcher;
NativeModules.RNCNetInfo = { ...emitter, configure: jest.fn(), getCurrentState: async () => wifi };
const { background, registerHeadlessTask } = require('../background');
const { createConnectivity } = require('../connectivity');

const settled = () => new Promise(resolve => setTimeout(resolve));
beforeEach(() => jest.clearAllMocks());

const change = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('connectivity tells of a loss and a return alone, and tests no address', async () => {
  globalThis.fetch = jest.fn();
  const connectivity = createConnectivity();
  const changed = jest.fn();
  connectivity.onChange(changed);
  expect(await connectivity.isOnline()).toBe(true);
  await settled();
  change({ type: 'none', isConnected: false });
  expect(await connectivity.isOnline()).toBe(false);
  change({ type: 'cellular', isConnected: true });
  change(wifi);
  expect(changed.mock.calls).toEqual([[false], [true]]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a network that the phone has not identified yet counts as online', async () => {
  const connectivity = createConnectivity();
  await connectivity.isOnline();
  change({ type: 'unknown', isConnected: false });
  expect(await connectivity.isOnline()).toBe(true);
});

test('a background task is finished when it ends, or when its time runs out', async () => {
  let end;
  background.schedule(() => new Promise(resolve => (end = resolve)));
  expect(fetcher.configure.mock.calls).toMatchObject([[{ enableHeadless: true, stopOnTerminate: false }]]);
  DeviceEventEmitter.emit('fetch', { taskId: 'done', timeout: false });
  DeviceEventEmitter.emit('fetch', { taskId: 'late', timeout: true });
  end();
  await settled();
  expect(fetcher.finish.mock.calls).toEqual([['late'], ['done']]);
});

test('Android’s headless task runs once, and is finished on its timeout too', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const task = jest.fn(async () => {});
  registerHeadlessTask(task);
  const run = register.mock.calls[0][1]();
  await run({ taskId: 'done', timeout: false });
  await run({ taskId: 'late', timeout: true });
  expect(task).toHaveBeenCalledTimes(1);
  expect(fetcher.finish.mock.calls).toEqual([['done'], ['late']]);
});

test('a build takes its addresses from the environment, and only HTTPS ones', () => {
  const env = {
    SAMBUNG_DATASET_URL: 'https://host.test/data',
    SAMBUNG_FEEDBACK_URL: 'http://host.test/feedback',
  };
  jest.replaceProperty(process, 'env', { ...process.env, ...env, OTHER_SETTING: 'private' });
  const { code } = transformFileSync(require.resolve('../addresses'));
  const exports = {};
  require('node:vm').runInNewContext(code, { exports });
  expect({ ...exports }).toEqual({ datasetAddress: env.SAMBUNG_DATASET_URL, feedbackAddress: undefined });
  expect(code).not.toContain('private');
});
