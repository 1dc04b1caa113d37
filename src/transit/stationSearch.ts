import type { Dataset } from './dataset/open';
import { MODES, type Station } from './model';
import { isOneSlipFrom, spellingsOf, wordsOf } from './spelling';

/** Shorter than this, a slip would match half the network. */
const SLIP_MIN_LETTERS = 3;
const FILLERS = ['st', 'station', 'jabodebek'];

export interface StationMatch {
  station: Station;
  /** Lower is better, and equal scores are equally likely. */
  score: number;
  /** The unserved station that the rider asked for. */
  insteadOf?: string;
}

/** One spelling of one name, without spaces. `tails` start at its second word, its third, and so on. */
interface Key {
  whole: string;
  tails: string[];
  isAlias: boolean;
}
type Test = (key: Key, typed: string) => boolean;

const equals = (target: string, typed: string) => target === typed;
const starts = (target: string, typed: string) => target.startsWith(typed);

/** Both lists are best first. */
const AS_TYPED: Test[] = [
  (key, typed) => key.whole === typed,
  (key, typed) => key.whole.startsWith(typed),
  (key, typed) => key.tails.some(tail => tail.startsWith(typed)),
  (key, typed) => !key.isAlias && key.whole.includes(typed),
];
const WITH_A_SLIP: Test[] = [
  (key, typed) => isOneSlipFrom(typed, key.whole, equals),
  (key, typed) => isOneSlipFrom(typed, key.whole, starts),
  (key, typed) => key.tails.some(tail => isOneSlipFrom(typed, tail, starts)),
];

const keysOf = (names: string[]): Key[] =>
  names.flatMap(spellingsOf).map((words, i) => ({
    whole: words.join(''),
    tails: words.slice(1).map((_, from) => words.slice(from + 1).join('')),
    isAlias: i > 0,
  }));

/** Makes the search for a dataset's stations. It gives the matches for what a rider typed, best first. */
export function createStationSearch(dataset: Dataset): (query: string) => StationMatch[] {
  const entries = [
    ...dataset.stations.map(station => ({
      station,
      insteadOf: undefined,
      keys: keysOf([station.name, ...station.aliases]),
    })),
    ...dataset.file.places.flatMap(({ name, stationIds }) =>
      stationIds.map(id => ({ station: dataset.station(id), insteadOf: name, keys: keysOf([name]) })),
    ),
  ];

  return query => {
    const words = wordsOf(query);
    const mode = MODES.find(name => words.includes(name.toLowerCase()));
    const typed = words
      .filter(word => word !== mode?.toLowerCase() && !FILLERS.includes(word))
      .join('')
      .replace(/^stasiun/, '');
    const candidates = entries.filter(({ station }) => !mode || station.modes.includes(mode));

    const matches = new Map<Station, StationMatch>();
    let score = 0;
    function collect(tests: Test[]) {
      for (const test of tests) {
        for (const isAlias of [false, true]) {
          for (const { station, insteadOf, keys } of candidates) {
            if (!matches.has(station) && keys.some(key => key.isAlias === isAlias && test(key, typed))) {
              matches.set(station, { station, score, insteadOf });
            }
          }
          score++;
        }
      }
    }
    collect(AS_TYPED.slice(0, 1));
    const maySlip = matches.size === 0 && typed.length >= SLIP_MIN_LETTERS;
    collect(AS_TYPED.slice(1));
    // A whole name with a slip is always likely. Part of one is a last resort.
    if (maySlip) collect(matches.size === 0 ? WITH_A_SLIP : WITH_A_SLIP.slice(0, 1));
    return [...matches.values()];
  };
}
