import { followSigns, step, type Step } from './step';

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
    step(
      'Go down two storeys, past the concourse, to the ground floor.',
      'Turun dua lantai, melewati area concourse, ke lantai dasar.',
      { off: bogor, on: cikarang },
    ),
    step(
      'Go up two storeys, past the concourse, to the top level.',
      'Naik dua lantai, melewati area concourse, ke lantai paling atas.',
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
    step('Board at track 1 or 2, towards Tanah Abang.', 'Naik dari jalur 1 atau 2, arah Tanah Abang.', {
      on: towards('thb'),
    }),
    step('Board at track 3 or 4, towards Bekasi.', 'Naik dari jalur 3 atau 4, arah Bekasi.', {
      on: towards('bks', 'ckr'),
    }),
    step(
      'Trains towards Jakarta Kota usually use track 9 or 10.',
      'Kereta arah Jakarta Kota biasanya di jalur 9 atau 10.',
      { on: toKota },
    ),
    step(
      'Trains towards {direction} usually use track 11 or 12.',
      'Kereta arah {direction} biasanya di jalur 11 atau 12.',
      { on: toBogorOrNambo },
    ),
  ],
  'krl-thb': [
    step(
      'You usually arrive at track 3, across from track 2, with no bridge to cross.',
      'Anda biasanya tiba di jalur 3, tepat di seberang jalur 2, tanpa perlu naik jembatan.',
      { off: rangkasbitung, on: toManggarai },
    ),
    step(
      'You usually arrive at track 3 and cross by the footbridge.',
      'Anda biasanya tiba di jalur 3, lalu menyeberang lewat jembatan.',
      { off: rangkasbitung, on: toKampungBandan },
    ),
    step(
      'Board at track 1 in the new building, towards Duri.',
      'Naik dari jalur 1 di gedung baru, arah Duri.',
      { on: toKampungBandan },
    ),
    step(
      'Board at track 2 in the new building, towards Manggarai.',
      'Naik dari jalur 2 di gedung baru, arah Manggarai.',
      { on: toManggarai },
    ),
    step(
      'Trains towards Rangkasbitung usually use track 5 or 6 in the old building, over the footbridge.',
      'Kereta arah Rangkasbitung biasanya di jalur 5 atau 6 di gedung lama, lewat jembatan penyeberangan.',
      { on: rangkasbitung },
    ),
  ],
  'krl-du': [
    step(
      'Cross by the upper level.',
      'Menyeberanglah lewat lantai atas.',
      { off: cikarang, on: tangerang },
      { off: tangerang, on: cikarang },
    ),
    step(
      'Trains towards Kampung Bandan usually use track 1.',
      'Kereta arah Kampung Bandan biasanya di jalur 1.',
      { on: toKampungBandan },
    ),
    step('Trains towards Tanah Abang usually use track 2.', 'Kereta arah Tanah Abang biasanya di jalur 2.', {
      on: toManggarai,
    }),
    step(
      'Trains towards Tangerang usually use track 5. Do not take the airport train.',
      'Kereta arah Tangerang biasanya di jalur 5. Jangan naik kereta bandara.',
      { on: tangerang },
    ),
  ],
  'krl-kpb': [
    step(
      'Go up to the upper platforms. There are only stairs, and they are steep.',
      'Naik ke peron atas. Hanya ada tangga, dan tangganya curam.',
      { off: cikarang, on: priok },
    ),
    step(
      'Go down to the lower platforms. There are only stairs, and they are steep.',
      'Turun ke peron bawah. Hanya ada tangga, dan tangganya curam.',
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
    followSigns,
  ],
  'krl-jakk': [
    step(
      'All the platforms of this terminus are on one level.',
      'Semua peron di stasiun ujung ini berada di satu lantai.',
    ),
    followSigns,
  ],
  'krl-jng': [
    step(
      'Cross by the overhead concourse.',
      'Menyeberanglah lewat area concourse di atas.',
      { off: fromSenen, on: toManggarai },
      { off: fromManggarai, on: toSenen },
      { off: toSenen, on: toManggarai },
      { off: toManggarai, on: toSenen },
      { off: fromSenen, on: fromManggarai },
      { off: fromManggarai, on: fromSenen },
    ),
    step('Board at track 2, towards Manggarai.', 'Naik dari jalur 2, arah Manggarai.', { on: toManggarai }),
    step('Board at track 1, towards Bekasi.', 'Naik dari jalur 1, arah Bekasi.', { on: fromManggarai }),
    step(
      'Follow the signs to {direction}, on the island platform for trains via Pasar Senen.',
      'Ikuti petunjuk arah {direction}, di peron untuk kereta via Pasar Senen.',
      { on: toSenen },
      { on: fromSenen },
    ),
  ],
  'krl-cta': [
    step(
      'Take the underpass, usually to platform 2.',
      'Lewati terowongan bawah tanah, biasanya ke peron 2.',
      { off: toKota, on: toBogorOrNambo },
    ),
    step(
      'Wait where you get off, usually platform 2.',
      'Tunggu di peron tempat Anda turun, biasanya peron 2.',
      { off: toBogorOrNambo, on: toBogorOrNambo },
    ),
    step(
      'Trains to Bogor and to Nambo usually share that platform.',
      'Kereta ke Bogor dan ke Nambo biasanya memakai peron yang sama.',
      { on: toBogorOrNambo },
    ),
    step('Trains towards Jakarta usually use platform 1.', 'Kereta arah Jakarta biasanya di peron 1.', {
      on: toKota,
    }),
  ],
  'lrt-cwg': [
    step(
      'The Harjamukti and Jatimulya branches part here. This is not KRL Cawang.',
      'Cabang Harjamukti dan Jatimulya berpisah di sini. Ini bukan Stasiun KRL Cawang.',
    ),
    followSigns,
  ],
};
