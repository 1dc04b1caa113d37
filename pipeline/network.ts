import { credit } from '../data/credit';
import { tariffs } from '../data/fares';
import { guides } from '../data/guides';
import { collectiveLeave, fixedHolidays, holidays } from '../data/holidays';
import { changeMinutes, USUAL_CHANGE_MINUTES, walks } from '../data/interchanges';
import { lines } from '../data/lines';
import { places } from '../data/places';
import { stationRows } from '../data/stations';
import { tracks } from '../data/tracks';
import type { DatasetFile } from '../src/transit/dataset/format';
import type { Link, Station } from '../src/transit/model';

/** All that a dataset holds besides its trains. */
export interface Network extends Pick<
  DatasetFile,
  | 'credit'
  | 'holidays'
  | 'fixedHolidays'
  | 'collectiveLeave'
  | 'places'
  | 'lines'
  | 'guides'
  | 'tracks'
  | 'tariffs'
> {
  stations: Omit<Station, 'modes' | 'lineIds' | 'linkedIds'>[];
  /** Each station's change time, and each walk in both directions. */
  links: Link[];
}

export const network: Network = {
  credit,
  holidays,
  fixedHolidays,
  collectiveLeave,
  places,
  lines,
  guides,
  tracks,
  tariffs,
  stations: stationRows.map(([id, name, lat, lon, ...aliases]) => ({ id, name, lat, lon, aliases })),
  links: [
    ...stationRows.map(([id]) => ({
      fromId: id,
      toId: id,
      minutes: changeMinutes[id] ?? USUAL_CHANGE_MINUTES,
    })),
    ...walks.flatMap(([one, other, minutes]) => [
      { fromId: one, toId: other, minutes },
      { fromId: other, toId: one, minutes },
    ]),
  ],
};
