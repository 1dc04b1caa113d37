import { step, type Step } from './step';

const bogor = { lineId: 'krl-bogor' };
const cikarang = { lineId: 'krl-cikarang' };
const rangkasbitung = { lineId: 'krl-rangkasbitung' };
const tangerang = { lineId: 'krl-tangerang' };
const priok = { lineId: 'krl-tanjung-priok' };

const towards = (...codes: string[]) => ({ towards: codes.map(code => `krl-${code}`) });
const toKota = towards('jakk');
const toBogorOrNambo = towards('boo', 'nmo');
const toManggarai = towards('mri');
const toSenen = towards('pse');
const toKampungBandan = towards('kpb');
const fromManggarai = { from: ['krl-mtr'] };
const fromSenen = { from: ['krl-pok'] };

/** The steps of a change within each station. */
export const changeSteps: Record<string, Step[]> = {
  'krl-mri': [
    step('Go down to the ground floor.', 'Turun sampai lantai dasar.', {
      off: bogor,
      on: cikarang,
    }),
    step(
      'Go up past the concourse, to the top level.',
      'Naik lewat lantai penghubung, ke lantai paling atas.',
      { off: cikarang, on: bogor },
    ),
    step('Your next train also uses the top level.', 'Kereta berikutnya juga di lantai paling atas.', {
      off: bogor,
      on: bogor,
    }),
    step('Your next train also uses the ground floor.', 'Kereta berikutnya juga di lantai dasar.', {
      off: cikarang,
      on: cikarang,
    }),
  ],
  'krl-thb': [
    step(
      'Your next train is usually just across the platform, with no bridge.',
      'Kereta berikutnya biasanya tepat di seberang peron, tanpa naik jembatan.',
      { off: rangkasbitung, on: toManggarai },
    ),
    step(
      'Cross to the new building, usually by the footbridge.',
      'Menyeberang ke gedung baru, biasanya lewat jembatan.',
      { off: rangkasbitung, on: toKampungBandan },
    ),
    step(
      'Cross to the old building, usually by the footbridge.',
      'Menyeberang ke gedung lama, biasanya lewat jembatan.',
      { off: cikarang, on: rangkasbitung },
    ),
  ],
  'krl-du': [
    step(
      'Cross by the upper level.',
      'Menyeberang lewat lantai atas.',
      { off: cikarang, on: tangerang },
      { off: tangerang, on: cikarang },
    ),
    step('Do not take the airport train.', 'Jangan naik KA Bandara.', { on: tangerang }),
  ],
  'krl-kpb': [
    step(
      'Go up to the upper platforms. There are only steep stairs.',
      'Naik ke peron atas. Hanya ada tangga, dan curam.',
      { off: cikarang, on: priok },
    ),
    step(
      'Go down to the lower platforms. There are only steep stairs.',
      'Turun ke peron bawah. Hanya ada tangga, dan curam.',
      { off: priok, on: cikarang },
    ),
    step('Your next train also uses the lower platforms.', 'Kereta berikutnya juga di peron bawah.', {
      off: cikarang,
      on: cikarang,
    }),
    step('Your next train also uses the upper platforms.', 'Kereta berikutnya juga di peron atas.', {
      off: priok,
      on: priok,
    }),
  ],
  'krl-jakk': [step('All the platforms are on one level.', 'Semua peron ada di satu lantai.')],
  'krl-jng': [
    step(
      'Cross by the overhead concourse.',
      'Menyeberang lewat lantai penghubung di atas.',
      { off: fromSenen, on: toManggarai },
      { off: fromManggarai, on: toSenen },
      { off: toSenen, on: toManggarai },
      { off: toManggarai, on: toSenen },
      { off: fromSenen, on: fromManggarai },
      { off: fromManggarai, on: fromSenen },
    ),
    step(
      'Wait on the island for trains to and from Pasar Senen.',
      'Tunggu di peron kereta dari dan ke Pasar Senen.',
      { on: fromSenen },
    ),
  ],
  'krl-cta': [
    step(
      'Cross to the other platform, usually by the underpass.',
      'Pindah ke peron seberang, biasanya lewat terowongan.',
      { off: toKota, on: toBogorOrNambo },
      { off: toBogorOrNambo, on: toKota },
    ),
    step(
      'Trains to Bogor and to Nambo usually share a platform, so check the train’s sign.',
      'Kereta Bogor dan Nambo biasanya satu peron, jadi cek tujuan keretanya.',
      { on: toBogorOrNambo },
    ),
  ],
  'lrt-cwg': [
    step(
      'The Harjamukti and Jatimulya branches part here, so check the train’s sign.',
      'Jalur Harjamukti dan Jatimulya bercabang di sini, jadi cek tujuan keretanya.',
    ),
  ],
};
