import { BUNDLED, NetworkedPhone } from '../../../../dev/testing/networkedPhone';

jest.useFakeTimers();

const [OLD, NEW] = ['2027.1.10.1', '2027.1.11.1'];

/** The version in use after the host has listed each of these in turn. A restart must agree. */
async function endsOn(hosted, { clock = '2027-01-12', bundled = BUNDLED } = {}) {
  const phone = Object.assign(new NetworkedPhone(), { now: Date.parse(clock), bundled });
  const app = await phone.launch();
  for (const version of hosted) {
    phone.publish(version);
    await app.check();
  }
  expect((await phone.launch()).dataset().version).toBe(app.dataset().version);
  return app.dataset().version;
}

describe.each(['2027-01-12', '1970-01-02', '2026-12-01', '2080-01-01'])(
  'with the phone’s clock at %s',
  clock => {
    test('a download dated 2072 gives way to the host’s next version', async () => {
      expect(await endsOn(['2072.1.1.1', NEW], { clock })).toBe(NEW);
    });

    test('a newer version is taken, and a cache’s older manifest is not', async () => {
      expect(await endsOn([NEW, OLD], { clock })).toBe(NEW);
    });
  },
);

test('a download dated next June gives way too', async () => {
  expect(await endsOn(['2027.6.1.1', NEW])).toBe(NEW);
});

test('one dated tomorrow stays, since a clock can be hours out', async () => {
  expect(await endsOn(['2027.1.13.1', NEW])).toBe('2027.1.13.1');
});

test('a bundled dataset dated 2072 gives way to each of the host’s versions', async () => {
  expect(await endsOn([OLD, NEW], { bundled: '2072.1.1.0' })).toBe(NEW);
});

test('a host that is years behind never replaces the bundled dataset', async () => {
  expect(await endsOn(['2025.1.1.1'])).toBe(BUNDLED);
  expect(await endsOn(['2072.1.1.1', '2025.1.1.1'])).toBe(BUNDLED);
});
