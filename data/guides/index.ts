// A fact that rests on one source, or on an old one, says "usually". No step names a track that no
// source gives, or promises a lift.
import type { Guide } from '../../src/transit/model';
import { changeSteps } from './changes';
import { followSigns, step } from './step';
import { platformSteps, walkSteps } from './walks';

type Place = Guide['places'][number];

const walks = walkSteps.map(([fromId, toId]): Place => [fromId, toId]);
/** A change of train can also fall at either end of a walk. */
const besideWalks = [...new Set(walks.flat())].map((id): Place => [id, id]);
const changes = [...Object.keys(changeSteps).map((id): Place => [id, id]), ...besideWalks];
const endingAt = (wanted: (id: string) => boolean) =>
  [...walks, ...besideWalks].filter(([, toId]) => wanted(toId));

export const guides: Guide[] = [
  { places: changes, steps: [step('Stay inside the gates.', 'Tetap di dalam stasiun, jangan tap out.')] },
  { places: walks, steps: [step('Tap out at the gates.', 'Tap out di gerbang tiket.', { off: {} })] },
  ...Object.entries(changeSteps).map(([id, steps]): Guide => ({ places: [[id, id]], steps })),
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
    places: endingAt(toId => toId === id),
    steps,
  })),
  { places: endingAt(toId => !(toId in platformSteps)), steps: [followSigns] },
  {
    places: [...changes, ...walks],
    steps: [step('Check the train’s sign: {sign}.', 'Periksa papan tujuan kereta: {sign}.', { on: {} })],
  },
];
