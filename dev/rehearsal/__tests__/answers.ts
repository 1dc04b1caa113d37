import { boardLines } from '../../../data/krl';
import { network } from '../../../pipeline/network';
import { codesOf } from '../../../pipeline/sources/stations';
import { DAY_TYPES } from '../../../src/transit/model';
import { only, stationOf } from './trains';

// Departures in the shapes of the four sources.

const json = content => ({ body: JSON.stringify(content) });
const codeOf = id => codesOf(id)[0];
const lineCodeOf = row => network.lines.find(line => line.id === row.lineId).code;
const timesOf = rows => rows.map(row => row.time).join('\n');

function grouped(rows, keyOf) {
  const groups = {};
  for (const row of rows) (groups[keyOf(row)] ??= []).push(row);
  return groups;
}

export function krlOperator(rows, codes) {
  const boards = grouped(rows, row => codeOf(row.stationId));
  return ({ searchParams }) =>
    json({
      data: searchParams.has('stationid')
        ? (boards[searchParams.get('stationid')] ?? []).map(row => ({
            train_id: row.trainNo,
            ka_name: Object.keys(boardLines).find(name => boardLines[name] === row.lineId),
            dest: stationOf(row.terminusId).name,
            time_est: row.time,
            dest_time: row.arrival,
          }))
        : codes.map(code => ({ sta_id: code, sta_name: 'A NAME', group_wil: 0, fg_enable: 1 })),
    });
}

export const krlCopy =
  ({ date, rows }) =>
  () => ({
    body: [
      `-- Dump fetched ${date}T00:00:00Z`,
      'INSERT INTO schedules (stationId, tripNumber, lineCode, dayMask, estimatedDeparture, estimatedArrival, boundFor)',
      ...rows.map(
        row =>
          `  ('KCI-${codeOf(row.stationId)}', '${row.trainNo}', '${lineCodeOf(row)}', ${row.dayType === 'weekday' ? 4 : 3}, '${row.time}', '${row.arrival}', '${stationOf(row.terminusId).name}'),`,
      ),
    ].join('\n'),
  });

/** `dates` gives single rows another date. */
export const mrtOperator =
  ({ date, rows, dates = {} }) =>
  () =>
    json({
      data: Object.entries(grouped(rows, row => row.stationId)).map(([id, board]) => ({
        id: Number(codeOf(id)),
        name: id,
        updatedAt: `${dates[id] ?? date}T00:00:00.000Z`,
        object: {
          schedule: Object.fromEntries(
            DAY_TYPES.flatMap(dayType => [
              [`${dayType}sStart`, timesOf(only({ dayType, terminusId: 'mrt-lbb' })(board))],
              [`${dayType}sEnd`, timesOf(only({ dayType, terminusId: 'mrt-bhi' })(board))],
            ]),
          ),
        },
      })),
    });

export function lrtCopy({ date, rows }) {
  const files = grouped(
    rows,
    row =>
      `${codeOf(row.stationId)}_${lineCodeOf(row)}_${codeOf(row.terminusId)}_${row.dayType === 'weekday' ? 'WD' : 'WE'}.csv`,
  );
  return ({ pathname }) => {
    if (pathname === '/api/commits') {
      return json([{ sha: 'abc', commit: { committer: { date: `${date}T00:00:00Z` } } }]);
    }
    if (pathname.startsWith('/api/')) return json(Object.keys(files).map(name => ({ name })));
    const file = files[pathname.split('/').at(-1)];
    return file && { body: timesOf(file) };
  };
}
