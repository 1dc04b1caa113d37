import { BUNDLED, NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';

jest.useFakeTimers();

const NEWER = '2027.1.10.1';
let phone;
beforeEach(() => (phone = new NetworkedPhone()));
const open = async () => (await phone.open()).useMapCache.getState;

test.each(['android', 'ios'])(
  'the first launch downloads the map, and shows its progress on %s',
  async os => {
    phone.os = os;
    phone.faults.map = { partMs: 100 };
    const cache = await open();
    await pass(500);
    expect(cache()).toMatchObject({ download: 'downloading', cached: null, percent: expect.closeTo(50, -1) });
    await pass(500);
    expect(cache()).toMatchObject({
      download: 'none',
      cached: { uri: `file://${phone.files('map')}`, aspect: 2 },
    });
  },
);

test('it retries after 2, 4 and 8 s, and again when the network returns', async () => {
  phone.faults.map = { status: 500 };
  const cache = await open();
  const tries = [];
  for (const ms of [1999, 1, 3999, 1, 7999, 1, 600_000]) {
    tries.push(await pass(ms).then(() => phone.asked('map')));
  }
  expect(tries).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(cache().download).toBe('failed');
  phone.faults = {};
  await phone.reconnect();
  expect(cache().cached.version).toBe(BUNDLED);
});

test('a newer map replaces the old one only when it has arrived whole, after a restart too', async () => {
  const app = await phone.open();
  const old = phone.files('map');
  phone.publish(BUNDLED, { mapVersion: NEWER });
  phone.faults.map = { cut: true };
  await Promise.all([app.check(), pass(60_000)]);
  expect(app.useMapCache.getState()).toMatchObject({ download: 'failed', cached: { version: BUNDLED } });
  expect(phone.files('map')).toEqual(old);

  phone.faults = {};
  expect((await open())().cached.version).toBe(NEWER);
  expect(phone.files('map')).toEqual([expect.stringContaining(NEWER)]);
});

test('a map over 4,096 px a side is refused', async () => {
  phone.mapWidth = 4097;
  const cache = await open();
  await pass(60_000);
  expect(cache()).toMatchObject({ download: 'failed', cached: null });
  expect(phone.disk.size).toBe(0);
});

test('a bad map is not fetched at every reconnection and launch, but at once for the Map tab', async () => {
  phone.mapWidth = 4097;
  let app;
  for (let launch = 0; launch < 3; launch++) {
    app = await phone.open();
    await pass(60_000);
    await phone.reconnect();
    await pass(60_000);
  }
  expect(phone.asked('map')).toBe(8);
  phone.mapWidth = 4096;
  await app.syncMap({ onScreen: true });
  expect(app.useMapCache.getState().cached.version).toBe(BUNDLED);
});

test('a damaged file does not count as cached, and is fetched again', async () => {
  await phone.open();
  phone.disk.set(phone.files('map')[0], Buffer.from('damaged'));
  phone.online = false;
  const cache = await open();
  expect(cache()).toMatchObject({ download: 'offline', cached: null });
  await phone.reconnect();
  expect([cache().cached.version, phone.disk.size]).toEqual([BUNDLED, 1]);
});

test('a map that the rider cleared does not come back unasked', async () => {
  await (await phone.open()).clearMap();
  phone.publish(BUNDLED, { mapVersion: NEWER });
  await (await phone.open()).check();
  await phone.foreground();
  expect([phone.asked('map'), phone.disk.size]).toEqual([1, 0]);
});

test('a map dated 2072 gives way to the host’s next', async () => {
  phone.publish(BUNDLED, { mapVersion: '2072.1.1.1' });
  const app = await phone.open();
  phone.publish(BUNDLED, { mapVersion: NEWER });
  await Promise.all([app.check(), pass()]);
  expect(app.useMapCache.getState().cached.version).toBe(NEWER);
});

test.each([
  ['hangs', { manifest: { hang: true } }],
  ['trickles', { map: { body: Buffer.from('Th'), partMs: 5000 } }],
])('a host that %s is given 20 s, and then the rider can retry at once', async (_, faults) => {
  phone.faults = faults;
  const app = await phone.open();
  const states = [];
  for (const ms of [19_999, 1]) states.push(await pass(ms).then(() => app.useMapCache.getState().download));
  expect(states).toEqual(['downloading', 'retrying']);

  await pass(10_000);
  phone.faults = {};
  expect(await app.askForMap()).toBe('downloaded');
  await pass(600_000);
  expect([app.useMapCache.getState().download, phone.disk.size]).toEqual(['none', 1]);
});

test('a weak signal that brings a tenth of the map each 9 s will do', async () => {
  phone.faults.map = { partMs: 9000 };
  const cache = await open();
  await pass(90_000);
  expect([cache().cached.version, phone.asked('map')]).toEqual([BUNDLED, 1]);
});

test.each([
  ['in a download', { hang: true }],
  ['in a retry', { status: 500 }],
])('losing the network %s shows within 2 s, and its return starts again', async (_, fault) => {
  phone.faults.map = fault;
  const cache = await open();
  await phone.setOnline(false);
  await pass(2000);
  expect(cache().download).toBe('offline');
  phone.faults = {};
  await phone.setOnline(true);
  expect(cache()).toMatchObject({ download: 'none', cached: { version: BUNDLED } });
});

test('after clearing, a download asked for offline starts when the network returns, after a restart too', async () => {
  const app = await phone.open();
  await app.clearMap();
  await phone.setOnline(false);
  expect(await app.askForMap()).toBe('offline');
  const cache = await open();
  await phone.setOnline(true);
  expect(cache().cached.version).toBe(BUNDLED);
});

test('a re-download asked for offline starts when the network returns', async () => {
  const app = await phone.open();
  await phone.setOnline(false);
  await app.askForMap();
  await phone.setOnline(true);
  expect([app.useMapCache.getState().download, phone.asked('map')]).toEqual(['none', 2]);
});

test('clearing works on a full disk, and stops a download under way', async () => {
  const app = await phone.open();
  phone.faults.map = { partMs: 100 };
  const ending = app.askForMap();
  await pass(250);
  phone.diskFull = true;
  await app.clearMap();
  expect(phone.disk.size).toBe(0);
  phone.diskFull = false;
  await pass(60_000);
  await phone.foreground();
  expect([await ending, phone.disk.size]).toEqual(['cancelled', 0]);
  expect(app.useMapCache.getState()).toMatchObject({ download: 'none', cached: null });
});
