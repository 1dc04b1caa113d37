import { step, type Step } from './step';

const exitB = step(
  'Leave Sudirman, usually by exit B.',
  'Keluar dari Stasiun Sudirman, biasanya lewat pintu B.',
);
const exitD = step(
  'Go up and leave the MRT, usually by entrance D.',
  'Naik dan keluar dari stasiun MRT, biasanya lewat pintu D.',
);
const exitLrt = step(
  'Leave the LRT, usually by entrance B.',
  'Keluar dari stasiun LRT, biasanya lewat pintu B.',
);
const enterB = step(
  'Enter Sudirman, usually at exit B.',
  'Masuk ke Stasiun Sudirman, biasanya lewat pintu B.',
);
const enterD = step(
  'Go down into the MRT, usually at entrance D.',
  'Turun ke stasiun MRT, biasanya lewat pintu D.',
);
const enterLrt = step(
  'Enter the LRT, usually at entrance B.',
  'Masuk ke stasiun LRT, biasanya lewat pintu B.',
);
const tunnel = step('Go through the Kendal tunnel.', 'Lewati Terowongan Kendal.');
const canal = step(
  'Cross the canal on the JPM footbridge, about 300 m.',
  'Seberangi kanal lewat jembatan JPM, sekitar 300 m.',
);
const gates = step(
  'Go through Sudirman station: tap in, then tap out.',
  'Lewati bagian dalam Stasiun Sudirman: tap in, lalu tap out.',
);
const haryono = step(
  'Cross Jl. MT Haryono on the roofed footbridge that the TransJakarta stop shares.',
  'Seberangi Jl. MT Haryono lewat jembatan beratap yang juga menuju halte TransJakarta.',
);
const distance = (place: string, metres: number) =>
  step(
    `The walk to ${place} is usually about ${metres} m.`,
    `Jarak jalan kaki ke ${place} biasanya sekitar ${metres} m.`,
  );

/** The way from one station's gates to the next one's. */
export const walkSteps: [fromId: string, toId: string, ...steps: Step[]][] = [
  [
    'krl-sud',
    'mrt-dka',
    exitB,
    step(
      'Go through the Kendal tunnel, then usually turn right.',
      'Lewati Terowongan Kendal, lalu biasanya belok kanan.',
    ),
    enterD,
  ],
  ['mrt-dka', 'krl-sud', exitD, tunnel, enterB],
  ['krl-sud', 'krl-sudb', exitB, distance('BNI City', 300)],
  ['krl-sudb', 'krl-sud', distance('Sudirman', 300), enterB],
  ['krl-sudb', 'mrt-dka', distance('MRT Dukuh Atas', 200), enterD],
  ['mrt-dka', 'krl-sudb', exitD, distance('BNI City', 200)],
  [
    'krl-sud',
    'lrt-dka',
    step('Leave Sudirman, usually by exit C.', 'Keluar dari Stasiun Sudirman, biasanya lewat pintu C.'),
    canal,
    enterLrt,
  ],
  [
    'lrt-dka',
    'krl-sud',
    exitLrt,
    canal,
    step('Enter Sudirman, usually at exit C.', 'Masuk ke Stasiun Sudirman, biasanya lewat pintu C.'),
  ],
  ['mrt-dka', 'lrt-dka', distance('LRT Dukuh Atas', 540), tunnel, gates, canal],
  ['lrt-dka', 'mrt-dka', distance('MRT Dukuh Atas', 540), canal, gates, tunnel],
  [
    'krl-cw',
    'lrt-ckk',
    distance('LRT Cikoko', 600),
    haryono,
    step(
      'Enter Cikoko, usually at one of exits C to F.',
      'Masuk ke Stasiun Cikoko, biasanya lewat salah satu pintu C sampai F.',
    ),
  ],
  [
    'lrt-ckk',
    'krl-cw',
    step(
      'Leave Cikoko, usually by one of exits C to F.',
      'Keluar dari Stasiun Cikoko, biasanya lewat salah satu pintu C sampai F.',
    ),
    distance('KRL Cawang', 600),
    haryono,
  ],
];

/** Where the platforms are known at the end of a walk. */
export const platformSteps: Record<string, Step[]> = {
  'krl-cw': [
    step('Trains towards Manggarai usually use platform 1.', 'Kereta arah Manggarai biasanya di peron 1.', {
      on: { towards: ['krl-jakk'] },
    }),
    step('Trains towards Bogor usually use platform 2.', 'Kereta arah Bogor biasanya di peron 2.', {
      on: { towards: ['krl-boo', 'krl-nmo'] },
    }),
  ],
};
