import { BUNDLED, bytesOf, datasetFile, NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';
import { describeFile } from '../../../../pipeline/publish/hostedFile';

jest.useFakeTimers();

const [OLD, NEW] = ['2027.1.10.1', '2027.1.11.1'];

/** A phone with three bookmarks, the map and a downloaded dataset. */
async function usedPhone(os) {
  const phone = new NetworkedPhone(os);
  phone.publish(OLD);
  const app = await phone.open();
  const [origin, ...others] = datasetFile.stations.slice(0, 4);
  for (const { id, name } of others) {
    await app.saveRoute({ originId: origin.id, destinationId: id, modes: ['KRL'] }, [origin.name, name]);
  }
  return { phone, app, bookmarks: app.useBookmarks.getState().bookmarks };
}

const mishaps = {
  'the app is killed': () => new Promise(() => {}),
  'the disk fills': phone => (phone.diskFull = true),
};

describe.each(['android', 'ios'])('on %s', os => {
  test.each(Object.keys(mishaps))(
    'if %s at any step of an update, a restart finds a whole dataset and every bookmark',
    async mishap => {
      const versions = [];
      for (let stopAt = 0, reached = true; reached; stopAt++) {
        const { phone, app, bookmarks } = await usedPhone(os);
        let steps = 0;
        phone.step = async () => steps++ >= stopAt && mishaps[mishap](phone);
        phone.publish(NEW, { mapVersion: NEW });
        app.check();
        await pass(60_000);
        reached = steps > stopAt;

        phone.step = async () => {};
        phone.online = false;
        const next = await phone.open();
        const { version, file } = next.dataset();
        versions.push(version);
        expect(JSON.stringify(file)).toBe(JSON.stringify({ ...datasetFile, version }));
        expect(next.useBookmarks.getState().bookmarks).toEqual(bookmarks);
        expect(next.useMapCache.getState().cached).toBeTruthy();
        expect(phone.disk.size).toBe(2);

        phone.diskFull = false;
        phone.online = true;
        await next.check();
        expect(next.dataset().version).toBe(NEW);
      }
      expect(versions.join(' ')).toMatch(new RegExp(`^(${OLD} ){10,}(${NEW} ?)+$`));
    },
  );
});

describe('at launch', () => {
  test.each([
    ['gone', (disk, path) => disk.delete(path)],
    ['cut short', (disk, path) => disk.set(path, disk.get(path).subarray(0, 999))],
    [
      'changed but still JSON',
      (disk, path) => disk.set(path, Buffer.from(String(disk.get(path)).replace('Bogor', 'Bogus'))),
    ],
  ])(
    'a download that is %s gives way to the bundled dataset with a word, and is fetched again',
    async (_, damage) => {
      const { phone } = await usedPhone();
      damage(phone.disk, phone.files('dataset')[0]);
      expect((await phone.launch()).dataset().version).toBe(BUNDLED);
      phone.toasts.length = 0;
      expect((await phone.open()).dataset().version).toBe(OLD);
      expect(phone.toasts).toEqual([
        expect.stringContaining('damaged or missing'),
        `Timetable updated to version ${OLD}`,
      ]);
    },
  );

  test('a damaged download that the host has withdrawn is forgotten after one check', async () => {
    const { phone } = await usedPhone();
    phone.disk.set(phone.files('dataset')[0], Buffer.from('damaged'));
    phone.publish(BUNDLED);
    await phone.open();
    phone.requests.length = phone.toasts.length = 0;
    await phone.open();
    expect([phone.requests, phone.toasts, phone.files('dataset')]).toEqual([[], [], []]);
  });

  test('a newer bundled dataset wins over the download', async () => {
    const { phone } = await usedPhone();
    phone.bundled = NEW;
    expect((await phone.launch()).dataset().version).toBe(NEW);
  });

  test('the download is found after iOS has moved the app’s folder', async () => {
    const { phone } = await usedPhone('ios');
    phone.disk = new Map([...phone.disk].map(([path, bytes]) => [`/moved${path}`, bytes]));
    phone.documents = `/moved${phone.documents}`;
    expect((await phone.launch()).dataset().version).toBe(OLD);
  });

  test('no file is removed while the records cannot be read', async () => {
    const { phone } = await usedPhone();
    const locked = jest.spyOn(phone.records, 'get').mockImplementation(() => {
      throw new Error('database is locked');
    });
    expect((await phone.launch()).dataset().version).toBe(BUNDLED);
    locked.mockRestore();
    expect((await phone.launch()).dataset().version).toBe(OLD);
  });
});

describe('a download of format 1, as the first release left it an hour ago,', () => {
  const dataset = bytesOf({ ...datasetFile, version: OLD, format: 1 });
  let phone;
  beforeEach(() => {
    const at = '2027-01-11T23:00:00.000Z';
    const localPath = `25bc969c-2-dataset-${OLD}.json`;
    const installed = { ...describeFile(OLD, dataset), publishedAt: at, installedAt: at, localPath };
    phone = new NetworkedPhone();
    phone.disk.set(`/documents/downloads/${localPath}`, dataset);
    phone.records.set('dataset', JSON.stringify({ version: 1, data: { installed, lastCheckedAt: at } }));
  });

  test('gives way to the bundled dataset, and makes a check due', async () => {
    phone.publish(NEW);
    expect((await phone.launch()).dataset().version).toBe(BUNDLED);
    expect((await phone.open()).dataset().version).toBe(NEW);
    expect(phone.files('dataset')).toEqual([expect.stringContaining(NEW)]);
  });

  test('is not fetched again from a host whose manifest names no format, nor called damaged', async () => {
    phone.publish(OLD, { dataset, format: undefined });
    const app = await phone.open();
    expect(await app.check()).toBe('hostBehind');
    expect([app.dataset().version, phone.asked('dataset'), phone.toasts]).toEqual([BUNDLED, 0, []]);
  });
});
