import type { Mode } from '../../src/transit/model';
import { step, type Step } from './step';

const afterTrain = { off: {} };

const tapOut = step('Tap out.', 'Tap out.', afterTrain);
const leaveBy = (exit: string) => [
  step(`Tap out, usually at exit ${exit}.`, `Tap out, biasanya di pintu ${exit}.`, afterTrain),
  step(`Set off, usually from exit ${exit}.`, `Mulai jalan, biasanya dari pintu ${exit}.`, { off: null }),
];
function tapIn(mode: Mode, entrance?: string) {
  const en = entrance ? `Tap in, usually at entrance ${entrance}.` : 'Tap in.';
  const id = entrance ? `Tap in, biasanya di pintu ${entrance}.` : 'Tap in.';
  return [
    step(`${en} The ${mode} is paid separately.`, `${id} Tarif ${mode} dibayar terpisah.`, {
      off: {},
      on: {},
    }),
    step(en, id, { off: null, on: {} }),
  ];
}
const walk = (metres: number, place: string) =>
  step(`Walk about ${metres} m to ${place}.`, `Jalan sekitar ${metres} m ke ${place}.`);

const tunnel = step('Take the Kendal tunnel.', 'Lewati Terowongan Kendal.');
const tunnelToMrt = step(
  'Take the Kendal tunnel, then follow the MRT signs.',
  'Lewati Terowongan Kendal, lalu ikuti petunjuk MRT.',
);
const canal = step(
  'Cross the canal on the JPM footbridge, about 300 m.',
  'Menyeberang lewat jembatan JPM, sekitar 300 m.',
);
const gates = step(
  'Go through Sudirman station: tap in, then tap out.',
  'Lewat dalam Stasiun Sudirman: tap in, lalu tap out.',
);
const haryono = step(
  'Cross Jl. MT Haryono on the roofed footbridge by the TransJakarta stop, about 600 m in all.',
  'Menyeberang Jl. MT Haryono lewat JPO beratap halte TransJakarta, total sekitar 600 m.',
);

/** The way from one station's platform to the next one's. */
export const walkSteps: [fromId: string, toId: string, ...steps: (Step | Step[])[]][] = [
  ['krl-sud', 'mrt-dka', leaveBy('B'), tunnelToMrt, tapIn('MRT', 'D')],
  ['mrt-dka', 'krl-sud', leaveBy('D'), tunnel, tapIn('KRL', 'B')],
  ['krl-sud', 'krl-sudb', leaveBy('B'), walk(300, 'BNI City'), tapIn('KRL')],
  ['krl-sudb', 'krl-sud', tapOut, walk(300, 'Sudirman'), tapIn('KRL', 'B')],
  ['krl-sudb', 'mrt-dka', tapOut, walk(200, 'MRT Dukuh Atas'), tapIn('MRT', 'D')],
  ['mrt-dka', 'krl-sudb', leaveBy('D'), walk(200, 'BNI City'), tapIn('KRL')],
  ['krl-sud', 'lrt-dka', leaveBy('C'), canal, tapIn('LRT', 'B')],
  ['lrt-dka', 'krl-sud', leaveBy('B'), canal, tapIn('KRL', 'C')],
  ['mrt-dka', 'lrt-dka', tapOut, tunnel, gates, canal, tapIn('LRT')],
  ['lrt-dka', 'mrt-dka', tapOut, canal, gates, tunnelToMrt, tapIn('MRT')],
  ['krl-cw', 'lrt-ckk', tapOut, haryono, tapIn('LRT', 'C–F')],
  ['lrt-ckk', 'krl-cw', leaveBy('C–F'), haryono, tapIn('KRL')],
];
