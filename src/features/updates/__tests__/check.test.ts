import { BUNDLED, bytesOf, datasetFile, NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';

jest.useFakeTimers();

const NEWER = '2027.1.10.1';
const WEEK_MS = 7 * 24 * 3_600_000;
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
  test.each(
    [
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
      ['a newer format', hosting({ format: datasetFile.format + 1 }), 'needsApp'],
    ].map(([title, arrange, outcome = 'failed']) => [title, arrange, outcome]),
  )('keeps the current data, and no file, after %s', async (_, arrange, outcome) => {
    arrange();
    const [result] = await Promise.all([app.check(), pass(20_000)]);
    expect(result).toBe(outcome);
    expect(app.dataset().version).toBe(BUNDLED);
    expect([...phone.disk.keys()]).toEqual(phone.files('map'));
  });

  test('gives up after 20 s of silence, and no sooner', async () => {
    phone.faults.manifest = { hang: true };
    const settled = jest.fn();
    app.check().then(settled);
    await pass(19_999);
    expect(settled).not.toHaveBeenCalled();
    await pass(1);
    expect(settled).toHaveBeenCalledWith('failed');
  });

  test('waits for a download that is slow but never silent', async () => {
    phone.faults.dataset = { partMs: 19_000 };
    expect(await Promise.all([app.check(), pass(200_000)])).toContain('updated');
  });

  test.each([
    [64 * 1024, 'updated'],
    [64 * 1024 + 1, 'failed'],
  ])('of a manifest of %d bytes is %s', async (bytes, outcome) => {
    phone.faults.manifest = { body: Buffer.from(phone.hosted['manifest.json'].toString().padEnd(bytes)) };
    expect(await app.check()).toBe(outcome);
  });

  test('does not ask for a dataset over 20 MB', async () => {
    phone.publish(NEWER, { fileSize: 20 * 1024 * 1024 + 1 });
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

  test('is not put off by a failure', async () => {
    phone.faults.dataset = { status: 500 };
    await phone.foreground();
    phone.faults = {};
    await phone.foreground();
    expect([phone.asked('dataset'), app.dataset().version]).toEqual([2, NEWER]);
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
