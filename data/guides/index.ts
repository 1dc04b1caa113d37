// A fact that rests on one source, or on an old one, says "usually". No step promises a lift. None names
// a track or the next train either: the result does, from data/tracks.ts and the timetable.
import type { Guide } from '../../src/transit/dataset/guides';
import { changeSteps } from './changes';
import { step } from './step';
import { walkSteps } from './walks';

/** A change of train can also fall at either end of a walk. */
const interchangeIds = [...Object.keys(changeSteps), ...new Set(walkSteps.map(([fromId]) => fromId))];

export const guides: Guide[] = [
  {
    between: interchangeIds.map(id => [id, id]),
    steps: [step('Stay inside the gates.', 'Jangan tap out.')],
  },
  ...Object.entries(changeSteps).map(([id, steps]): Guide => ({ between: [[id, id]], steps })),
  ...walkSteps.map(([fromId, toId, ...steps]): Guide => ({ between: [[fromId, toId]], steps: steps.flat() })),
];
