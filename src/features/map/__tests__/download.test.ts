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
