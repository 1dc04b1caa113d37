import type { Dataset } from './dataset/open';
import type { Place } from './dataset/places';
import { MODES, stationsOn, type Line, type Mode, type Station } from './model';
import {
  anyPart,
  beginning,
  fitting,
  laterWord,
  named,
  slipInBeginning,
  slipInLaterWord,
  slipInWhole,
  whole,
  type Fit,
  type Named,
} from './nameMatching';
import { oncePer } from './once';
import { wordsOf } from './spelling';

export const LONGEST_QUERY = 60;
/** With fewer letters, a guess would fit half the network, and a station's code would pass for a slip. */
const GUESS_MIN_LETTERS = 4;
/** With fewer, part of a name finds only stations. */
const PLACE_MIN_LETTERS = 2;
/** The most words that a guess is made from. */
const LONGEST_RUN = 5;
const FILLERS = ['st', 'stasiun', 'station', 'jabodebek'];
const LINE_WORDS = ['line', 'lin', 'jalur'];

/** One station, or a place or a line with its stations. */
interface Subject {
  stations: Station[];
  place?: Place;
  line?: Line;
}

export interface Match extends Subject, Fit {
  /** Why this is not what was typed: a letter is off, or a word was set aside. */
  guess?: 'slip' | 'word';
}

type Index = Record<'stations' | 'places' | 'lines', Named<Subject>[]> & { mode?: Mode };

/** A KRL station's id ends in the code that its operator and its riders use. */
const codeOf = ({ id, modes }: Station) =>
  modes.includes('KRL') ? id.slice(id.indexOf('-') + 1).toUpperCase() : undefined;

const indexOf = (dataset: Dataset): Index => ({
  stations: dataset.stations.map(station => named({ stations: [station] }, station, codeOf(station))),
  places: dataset.file.places.map(place =>
    named({ place, stations: place.stationIds.map(dataset.station) }, place),
  ),
  lines: dataset.lines.map(line => named({ line, stations: stationsOn(line).map(dataset.station) }, line)),
});

function narrowed(index: Index, mode: Mode): Index {
  const within = (entries: Named<Subject>[]) =>
    entries.flatMap(({ thing, keys }) => {
      const stations = thing.stations.filter(station => station.modes.includes(mode));
      return stations.length > 0 ? { thing: { ...thing, stations }, keys } : [];
    });
  return { mode, stations: within(index.stations), places: within(index.places), lines: within(index.lines) };
}

const linesFor = (index: Index, typed: string) => fitting(index.lines, [whole, beginning, laterWord], typed);

function asTyped(index: Index, typed: string): Match[] {
  const stations = fitting(index.stations, [whole, beginning, laterWord, anyPart], typed);
  if (typed.length < PLACE_MIN_LETTERS) return stations;
  // "Sudirman" and "MRT Sudirman" ask for a station, and not for the mall fX Sudirman.
  const namesStation = stations[0]?.isWhole;
  const placeTests = namesStation ? [whole] : [whole, beginning].concat(index.mode ? [] : laterWord);
  const places = fitting(index.places, placeTests, typed);
  const placesLead = !namesStation && places[0]?.isWhole;
  return (placesLead ? places.concat(stations) : stations.concat(places)).concat(linesFor(index, typed));
}

/** A whole name with a slip is always likely. Part of one is a last resort. */
function withSlips(index: Index, typed: string, sure: Match[]): Match[] {
  if (typed.length < GUESS_MIN_LETTERS || sure.some(match => match.isWhole)) return sure;
  const isLastResort = sure.length === 0;
  const tests = isLastResort ? [slipInWhole, slipInBeginning] : [slipInWhole];
  const stations = fitting(index.stations, isLastResort ? [...tests, slipInLaterWord] : tests, typed);
  const others = fitting(index.places.concat(index.lines), tests, typed);
  return distinct(sure.concat(guessed('slip', stations.concat(others).sort(bestWithLinesLast))));
}

/** A line's many stations would push any other guess out of sight. */
const bestWithLinesLast = (a: Match, b: Match) => Number(!b.line) - Number(!a.line) || a.score - b.score;

const guessed = (guess: Match['guess'], matches: Match[]) => matches.map(match => ({ ...match, guess }));

function distinct(matches: Match[]): Match[] {
  const subjects = matches.map(({ place, line, stations }) => place ?? line ?? stations[0]);
  return matches.filter((_, i) => subjects.indexOf(subjects[i]) === i);
}

/** For the longest runs of the words that fit anything. */
function withFewerWords(index: Index, words: string[]): Match[] {
  for (let length = Math.min(words.length, LONGEST_RUN); length > 0; length--) {
    const found = words
      .slice(length - 1)
      .map((_, from) => words.slice(from, from + length).join(''))
      .flatMap(typed =>
        typed.length < GUESS_MIN_LETTERS
          ? asTyped(index, typed).filter(match => match.isWhole)
          : asTyped(index, typed).concat(fitting(index.stations, [whole, slipInWhole], typed)),
      );
    if (found.length > 0) return found.sort(bestWithLinesLast);
  }
  return [];
}

/** Puts a mode's stations first, even those a walk from what was found: MRT Dukuh Atas for "MRT Sudirman". */
function favouring(mode: Mode, dataset: Dataset, found: Match[]): Match[] {
  const isInMode = ({ line, stations }: Match) => !line && stations[0].modes.includes(mode);
  const aWalkAway = found
    .filter(({ place, line }) => !place && !line)
    .flatMap(({ stations, score }) =>
      stations[0].linkedIds.map(id => ({ stations: [dataset.station(id)], score, isWhole: false })),
    );
  return found.concat(aWalkAway).filter(isInMode).concat(found);
}

/** Makes the search of a dataset's stations, places and lines. It answers best first, with guesses last. */
export const createStationSearch = oncePer((dataset: Dataset) => {
  const everything = indexOf(dataset);

  return function search(query: string): Match[] {
    if (query.trim().length > LONGEST_QUERY) return [];
    // "MRT Jakarta" is the system's name.
    const all = wordsOf(query).filter((word, i, each) => word !== 'jakarta' || each[i - 1] !== 'mrt');
    const mode = MODES.find(name => all.includes(name.toLowerCase()));
    const words = all
      .filter(word => word !== mode?.toLowerCase() && !FILLERS.includes(word) && !LINE_WORDS.includes(word))
      .map(word => word.replace(/^stasiun/, ''));
    const typed = words.join('');
    const index = mode ? narrowed(everything, mode) : everything;

    const lines = all.some(word => LINE_WORDS.includes(word)) ? linesFor(index, typed) : [];
    if (lines.length > 0) return lines;
    const sure = asTyped(index, typed);
    const isInOtherMode = mode && sure.length === 0 && asTyped(everything, typed).length > 0;
    const found = isInOtherMode ? [] : withSlips(index, typed, sure);
    if (found.length > 0) return found;
    const partly = withFewerWords(everything, words);
    return guessed('word', distinct(mode ? favouring(mode, dataset, partly) : partly));
  };
});
