import { dependencies } from '../../package.json';
import { describeFile } from '../../pipeline/publish/hostedFile';
import { datasetFileName, MANIFEST_FILE, mapFileName } from '../../src/transit/dataset/manifest';
import { nativeFs } from './nativeFs';

export const BUNDLED = '2027.1.9.2';
/** Its times pass for the operators' own, in a clone without their records too. */
export const datasetFile = { ...jest.requireActual('../../generated/dataset.json'), estimated: false };
export const bytesOf = content => Buffer.from(JSON.stringify(content));

// Libraries load once, outside any test's time limit, so that a launch costs only the app's own modules.
const libraries = {};
for (const name of Object.keys(dependencies)) {
  jest.doMock(name, () => (libraries[name] ??= jest.requireActual(name)));
}
require('../../src/app/start');

/** A phone and its host, for Jest under fake timers. Its disk and records outlive each `launch`. */
export class NetworkedPhone {
  disk = new Map();
  records = new Map();
  documents = '/documents';
  bundled = BUNDLED;
  now = Date.parse('2027-01-12T00:00:00Z');
  online = true;
  diskFull = false;
  requests = [];
  toasts = [];
  appVersion = '1.0.0';
  watchers = new Set();
  /** By the start of a file's name, what to lay over the host's answer. */
  faults = {};
  /** Awaited before each use of the disk or the network. */
  step = async () => {};

  constructor(os = 'android') {
    this.os = os;
    this.publish(BUNDLED);
  }

  publish(version, { dataset = bytesOf({ ...datasetFile, version }), mapVersion = BUNDLED, ...claims } = {}) {
    const map = Buffer.from(`The picture of map ${mapVersion}`);
    const manifest = {
      ...describeFile(version, dataset),
      format: datasetFile.format,
      publishedAt: '2027-01-10T20:00:00Z',
      map: describeFile(mapVersion, map),
      ...claims,
    };
    this.hosted = {
      [MANIFEST_FILE]: bytesOf(manifest),
      [datasetFileName(version)]: dataset,
      [mapFileName(mapVersion)]: map,
    };
  }

  answer(url) {
    const name = url.replace('https://host.test/data/', '');
    this.requests.push(name);
    const body = this.hosted[name];
    return { body, status: body ? 200 : 404, ...this.faults[/^[a-z]+/.exec(name)[0]] };
  }

  asked = kind => this.requests.filter(name => name.startsWith(kind)).length;
  files = kind => [...this.disk.keys()].filter(path => path.includes(`-${kind}`));

  setAppState(state) {
    require('react-native').AppState.currentState = state;
    this.onAppState(state);
    return pass();
  }

  foreground = () => this.setAppState('active');

  setOnline(online) {
    this.online = online;
    [...this.watchers].forEach(listener => listener(online));
    return pass();
  }

  /** Goes through a tunnel. */
  reconnect = () => this.setOnline(false).then(() => this.setOnline(true));

  /** Moves the clock and the timers on together. */
  wait(ms) {
    this.now += ms;
    return pass(ms);
  }

  /** Starts the app afresh, with the real file adapter and the real clients, as far as its first screen. */
  async launch() {
    jest.clearAllTimers();
    jest.resetModules();
    this.watchers.clear();
    jest.doMock('react-native-fs', () => nativeFs(this));
    jest.doMock('../../generated/dataset.json', () => ({ ...datasetFile, version: this.bundled }));
    jest.doMock('../../src/components/common', () => ({
      ...jest.requireActual('../../src/components/common'),
      showToast: ({ text }) => this.toasts.push(text),
    }));
    const { AppState, Image } = require('react-native');
    AppState.addEventListener = (_, listener) => (this.onAppState = listener);
    Image.getSize = (_, found) => found(this.mapWidth ?? 4000, 2000);

    const host = require('../../src/services/datasetHost').createDatasetHost('https://host.test/data/');
    require('../../src/services').provideServices({
      now: () => this.now,
      device: { appVersion: this.appVersion, locale: () => 'en' },
      storage: {
        read: async key => this.records.get(key) ?? null,
        write: (key, text) => this.write(key, text),
      },
      files: require('../../src/platform/files').files,
      connectivity: {
        isOnline: async () => this.online,
        onChange: listener => {
          this.watchers.add(listener);
          return () => this.watchers.delete(listener);
        },
      },
      background: { schedule: () => {} },
      datasetHost: host,
      feedbackEndpoint: require('../../src/services/feedbackEndpoint').createFeedbackEndpoint(
        'https://feedback.test/',
      ),
    });

    const start = require('../../src/app/start');
    const { useDataset } = require('../../src/store/useDataset');
    const { checkForUpdates } = require('../../src/features/updates/check');
    const { clearMap, downloadMap, syncMap } = require('../../src/features/map/download');
    await start.restoreState();
    await pass();
    return {
      ...start,
      ...require('../../src/features/feedback/actions'),
      ...require('../../src/features/feedback/outbox'),
      ...require('../../src/features/map/cache'),
      ...require('../../src/features/saved/useBookmarks'),
      ...require('../../src/store/useSettings'),
      ...require('../../src/features/updates/freshness'),
      ...require('../../src/features/updates/meta'),
      dataset: useDataset.getState,
      clearMap,
      syncMap,
      askForMap: () => downloadMap(host),
      check: () => checkForUpdates(host),
    };
  }

  /** Launches, and lets the app do what it does in front. */
  async open() {
    const app = await this.launch();
    app.keepInSync();
    await pass();
    return app;
  }

  async write(key, text) {
    await this.step();
    if (this.diskFull) throw new Error('database or disk is full');
    this.records.set(key, text);
  }
}

/** Moves the timers on, and lets all that can run do so. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
