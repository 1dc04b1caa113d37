// A fact that rests on one source, or on an old one, says "usually". No step names a track that no
// source gives, or promises a lift.
import type { Guide } from '../../src/transit/model';
import { changeSteps } from './changes';
import { followSigns, step } from './step';
import { platformSteps, walkSteps } from './walks';

type Place = Guide['places'][number];

const changes = Object.keys(changeSteps).map((id): Place => [id, id]);
const walks = walkSteps.map(([fromId, toId]): Place => [fromId, toId]);

export const guides: Guide[] = [
  { places: changes, steps: [step('Stay inside the gates.', 'Tetap di dalam stasiun, jangan tap out.')] },
  { places: walks, steps: [step('Tap out at the gates.', 'Tap out di gerbang tiket.', { off: {} })] },
  ...changes.map(place => ({ places: [place], steps: changeSteps[place[0]] })),
  ...walkSteps.map(([fromId, toId, ...steps]): Guide => ({ places: [[fromId, toId]], steps })),
  {
    places: walks,
    steps: [
      step('Tap in. You pay a new fare from here.', 'Tap in. Dari sini berlaku tarif baru.', {
        off: {},
        on: {},
      }),
      step('Tap in at the gates.', 'Tap in di gerbang tiket.', { off: null, on: {} }),
    ],
  },
  ...Object.entries(platformSteps).map(([id, steps]) => ({
    places: walks.filter(([, toId]) => toId === id),
    steps,
  })),
  { places: walks.filter(([, toId]) => !(toId in platformSteps)), steps: [followSigns] },
  {
    places: [...changes, ...walks],
    steps: [step('Check the train’s sign: {sign}.', 'Periksa papan tujuan kereta: {sign}.', { on: {} })],
  },
];
