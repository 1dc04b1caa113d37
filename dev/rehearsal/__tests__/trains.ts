import { network } from '../../../pipeline/network';
import { fromServiceTime, toServiceTime } from '../../../src/transit/clock';
import { metresBetween } from '../../../src/transit/distance';
import { DAY_TYPES } from '../../../src/transit/model';

const STARTS = { weekday: ['06:00', '06:20', '17:30', '22:00'], weekend: ['06:20', '17:30', '22:00'] };
/** Between the ends of their lines, KRL trains call only here. */
const KRL_CALLS = /-(cta|du|jng|kmo|mri|new|sud|sudb|teb|thb|thi)$/;

export const stationOf = id => network.stations.find(station => station.id === id);
const later = (time, minutes) => toServiceTime(fromServiceTime(time) + minutes);

function departuresAlong({ id: lineId, mode }, ids, number) {
  let minutes = 0;
  const offsets = ids.map((id, i) => {
    if (i === 0) return 0;
    const km = metresBetween(stationOf(ids[i - 1]), stationOf(id)) / 1000;
    return (minutes += mode === 'MRT' ? 2 : Math.ceil(km));
  });
  return DAY_TYPES.flatMap(dayType =>
    STARTS[dayType].flatMap(start =>
      ids.slice(0, -1).map((stationId, i) => ({
        mode,
        lineId,
        dayType,
        start,
        trainNo: `${number}-${start.replace(':', '')}`,
        stationId,
        time: later(start, offsets[i]),
        terminusId: ids.at(-1),
        arrival: later(start, minutes),
      })),
    ),
  );
}

/** A thin timetable of the whole network, as one row for each departure. */
export const thinTimetable = () =>
  network.lines.flatMap(line =>
    [line.stationIds, ...line.branches]
      .flatMap(ids => [ids, [...ids].reverse()])
      .map(ids =>
        ids.filter(id => line.mode !== 'KRL' || [ids[0], ids.at(-1)].includes(id) || KRL_CALLS.test(id)),
      )
      .flatMap((ids, way) => departuresAlong(line, ids, `${line.code}${way}`)),
  );

// Each of these turns one list of departures into another: a source's fault, or a real change.

const fits = (row, filter) => Object.entries(filter).every(([key, value]) => row[key] === value);

export const only = filter => rows => rows.filter(row => fits(row, filter));

export const without =
  (filter, from = '') =>
  rows =>
    rows.filter(row => !fits(row, filter) || row.time < from);

export const delayed = (filter, minutes) => rows =>
  rows.map(row =>
    fits(row, filter)
      ? { ...row, time: later(row.time, minutes), arrival: later(row.arrival, minutes) }
      : row,
  );

export const asOnSunday = rows =>
  only({ dayType: 'weekend' })(rows).flatMap(row => [row, { ...row, dayType: 'weekday' }]);
