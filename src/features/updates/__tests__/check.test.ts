import { BUNDLED, bytesOf, datasetFile, NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';
import { MAX_DATASET_BYTES } from '../../../transit/dataset/check';

jest.useFakeTimers();

const NEWER = '2027.1.10.1';
const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const LOGIN_PAGE = Buffer.from('<html>Sign in to use this Wi-Fi</html>');

describe.each(['android', 'ios'])('a check on %s', os => {
  let phone, app;
  beforeEach(async () => {
    phone = new NetworkedPhone(os);
    app = await phone.open();
    phone.publish(NEWER);
  });

  test('installs a newer version, once however often it is asked', async () => {
    expect(await Promise.all([app.check(), app.check()])).toEqual(['updated', 'updated']);
    expect(await app.check()).toBe('current');
    expect(app.dataset().version).toBe(NEWER);
    expect(phone.asked('dataset')).toBe(1);
  });

  test('downloads no older version', async () => {
    phone.publish('2027.1.9.1');
    expect(await app.check()).toBe('current');
    expect(phone.asked('dataset')).toBe(0);
  });

  const hosting = change => () =>
    phone.publish(NEWER, { dataset: bytesOf({ ...datasetFile, version: NEWER, ...change }) });
  test.each([
    ['a login page for the manifest', () => (phone.faults.manifest = { body: LOGIN_PAGE })],
    ['a login page for the dataset', () => (phone.faults.dataset = { body: LOGIN_PAGE })],
    ['a 404', () => (phone.faults.dataset = { status: 404 })],
    ['a cut-off file', () => (phone.faults.dataset = { cut: true })],
    ['another hash', () => phone.publish(NEWER, { sha256: 'a'.repeat(64) })],
    ['another size', () => phone.publish(NEWER, { fileSize: 5_000_000 })],
    ['a version that is a path', () => phone.publish('../2099.1.1.1')],
    ['a file that is not JSON', () => phone.publish(NEWER, { dataset: LOGIN_PAGE })],
    ['a file of another version', hosting({ version: '2027.1.11.1' })],
    ['a file that fails the schema', hosting({ stations: 'none' })],
    ['a broken cross-reference', hosting({ hubs: [9999] })],
    ['another format than the manifest’s', hosting({ format: datasetFile.format + 1 })],
  ])('keeps the current data, and no file, after %s', async (_, arrange) => {
    arrange();
    const [result] = await Promise.all([app.check(), pass(20_000)]);
    expect(result).toBe('failed');
    expect(app.dataset().version).toBe(BUNDLED);
    expect([...phone.disk.keys()]).toEqual(phone.files('map'));
  });

  test.each([
    [+1, 'needsApp'],
    [-1, 'hostBehind'],
  ])('does not download a format that is off by %d', async (difference, outcome) => {
    phone.publish(NEWER, { format: datasetFile.format + difference });
    expect(await app.check()).toBe(outcome);
    expect(phone.asked('dataset')).toBe(0);
  });

  test.each([
    ['hangs', { manifest: { hang: true } }],
    ['trickles the manifest', { manifest: { partMs: 19_000 } }],
    ['trickles the dataset', { dataset: { partMs: 19_000 } }],
    ['takes 15 s over each', { manifest: { partMs: 1500 }, dataset: { partMs: 1500 } }],
  ])('gives a host that %s 20 s in all', async (_, faults) => {
    phone.faults = faults;
    const settled = jest.fn();
    app.check().then(settled);
    await pass(19_999);
    expect(settled).not.toHaveBeenCalled();
    await pass(1);
    expect(settled).toHaveBeenCalledWith('failed');
  });

  test('ends at once, as offline, when the network is lost', async () => {
    phone.faults.dataset = { hang: true };
    const outcome = app.check();
    await pass();
    await phone.setOnline(false);
    expect(await outcome).toBe('offline');
  });

  test('reads the dataset as UTF-8', async () => {
    const credit = [{ en: 'Café → 東京 🚆', id: '©' }];
    hosting({ credit })();
    await app.check();
    expect((await phone.launch()).dataset().file.credit).toEqual(credit);
  });

  test.each([
    [64 * 1024, 'updated'],
    [64 * 1024 + 1, 'failed'],
  ])('of a manifest of %d bytes is %s', async (bytes, outcome) => {
    phone.faults.manifest = { body: Buffer.from(phone.hosted['manifest.json'].toString().padEnd(bytes)) };
    expect(await app.check()).toBe(outcome);
  });

  test('does not ask for a dataset past the limit', async () => {
    phone.publish(NEWER, { fileSize: MAX_DATASET_BYTES + 1 });
    expect(await app.check()).toBe('failed');
    expect(phone.asked('dataset')).toBe(0);
  });

  test('stops a download that runs past its size', async () => {
    phone.faults.dataset = { body: Buffer.alloc(10_000_000), partMs: 100 };
    expect(await Promise.all([app.check(), pass(5000)])).toContain('failed');
    expect(phone.bytesReceived).toBeLessThanOrEqual(2_000_000);
  });
});

describe('the weekly check', () => {
  let phone, app;
  beforeEach(async () => {
    phone = new NetworkedPhone();
    app = await phone.open();
    phone.publish(NEWER);
    phone.now += WEEK_MS;
  });

  test('runs on coming to the front once 7 days have passed', async () => {
    phone.now--;
    await phone.foreground();
    expect(app.dataset().version).toBe(BUNDLED);
    phone.now++;
    await phone.foreground();
    expect(app.dataset().version).toBe(NEWER);
  });

  test('backs off from a bad dataset, across reconnections and launches, until a check succeeds', async () => {
    phone.publish(NEWER, { dataset: LOGIN_PAGE });
    await phone.foreground();
    const downloads = [];
    for (const minutes of [15, 60, 360, 1440, 1440]) {
      phone.now += minutes * MINUTE_MS - 1;
      await phone.reconnect();
      app = await phone.open();
      downloads.push(phone.asked('dataset'));
      phone.now++;
      await phone.foreground();
    }
    expect([...downloads, phone.asked('dataset')]).toEqual([1, 2, 3, 4, 5, 6]);

    phone.publish(NEWER);
    expect(await app.check()).toBe('updated');
    expect(app.useDatasetMeta.getState().failures).toBeUndefined();
  });

  test('backs off on a full disk too', async () => {
    phone.step = async () => (phone.diskFull = phone.asked('dataset') > 0);
    await phone.foreground();
    const requests = [...phone.requests];
    await phone.reconnect();
    expect([phone.asked('dataset'), phone.requests]).toEqual([1, requests]);
  });

  test('is not put off by a lost network', async () => {
    phone.faults.dataset = { hang: true };
    await phone.foreground();
    phone.faults = {};
    await phone.reconnect();
    expect(app.dataset().version).toBe(NEWER);
  });

  test('asks once for a newer app, which does not wait out the older one’s failure', async () => {
    phone.publish(NEWER, { format: datasetFile.format + 1 });
    await phone.foreground();
    phone.now += WEEK_MS;
    await phone.foreground();
    await phone.open();
    expect(phone.toasts).toEqual([expect.stringContaining('Update the Sambung app')]);

    phone.publish(NEWER);
    phone.appVersion = '1.1.0';
    expect((await phone.open()).dataset().version).toBe(NEWER);
  });

  test('is not put off by a clock that was a year ahead', async () => {
    phone.now -= 53 * WEEK_MS;
    await phone.foreground();
    expect(app.dataset().version).toBe(NEWER);
  });

  test.each([
    [true, NEWER],
    [false, BUNDLED],
  ])('with the app closed and auto-update %s, ends on %s', async (autoUpdate, version) => {
    await app.useSettings.update(() => ({ autoUpdate }));
    await (await phone.launch()).syncWhileClosed();
    expect((await phone.launch()).dataset().version).toBe(version);
  });
});
