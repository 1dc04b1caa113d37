import { folderAt } from '../../../pipeline/gtfs/folder';
import { network } from '../../../pipeline/network';
import { publishedTrips } from '../../../pipeline/publish/publishedTrips';
import { codesOf, stationsOf } from '../../../pipeline/sources/stations';
import { dateOf, dayOfDate, isWeekend, midnightOf } from '../../../src/transit/clock';
import { datasetFileName } from '../../../src/transit/dataset/manifest';
import { dailyRun } from '../dailyRun';
import { serveSources } from '../sourceServer';
import { krlCopy, krlOperator, lrtCopy, mrtOperator } from './answers';
import { only, thinTimetable } from './trains';

/** Days count from Sunday 10 January 2027, so that 1 is a Monday. */
export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY] = [1, 2, 3, 4, 5, 6, 7];
export const dateOn = day => dateOf(midnightOf(dayOfDate('2027-01-10') + day));
export const dayTypeOn = day => (isWeekend(dayOfDate(dateOn(day))) ? 'weekend' : 'weekday');

export const refusing =
  (path, status = 403, headers = {}) =>
  url =>
    url.pathname.startsWith(path) && { status, headers };

/** In a form that two lists can be compared in. */
export const listed = rows =>
  rows.map(row => `${row.lineId} ${row.dayType} ${row.stationId} ${row.time} to ${row.terminusId}`).sort();

/** The operators' real trains, what the sources make of them, and the host that the pipeline publishes to. */
export class World {
  krlCodes = stationsOf('KRL').ids.map(id => codesOf(id)[0]);
  /** By operator: the KRL and LRT open copies, and the MRT's feed. */
  written = {};

  constructor(host, truth = thinTimetable()) {
    Object.assign(this, { host, truth });
    ['KRL', 'MRT', 'LRT'].forEach(mode => this.write(mode, 0));
  }

  /** A source writes the real trains down, perhaps with a fault. */
  write(mode, day, fault = rows => rows) {
    this.written[mode] = { date: dateOn(day), rows: fault(only({ mode })(this.truth)) };
  }

  change(change) {
    this.truth = change(this.truth);
  }

  /** `boards` is a fault of the KRL boards, and `instead` may answer in any source's place. */
  answersOn(day, { boards = rows => rows, instead = () => undefined } = {}) {
    const sources = [
      [
        /^\/krl/,
        krlOperator(only({ mode: 'KRL', dayType: dayTypeOn(day) })(boards(this.truth)), this.krlCodes),
      ],
      [/\.sql$/, krlCopy(this.written.KRL)],
      [/^\/mrt/, mrtOperator(this.written.MRT)],
      [/./, lrtCopy(this.written.LRT)],
    ];
    return url => instead(url) || sources.find(([path]) => path.test(url.pathname))[1](url);
  }

  /** The first run, on day 0. A timetable this thin has to be accepted. */
  start() {
    return this.run(0, { acceptedLosses: network.lines.map(line => line.id) });
  }

  /** One run of the workflow. `riders` is the departures of the dataset that it leaves on the host. */
  async run(day, { acceptedLosses, confirmed, ...faults } = {}) {
    const { addresses, close } = await serveSources(this.answersOn(day, faults));
    const now = () => Date.parse(`${dateOn(day)}T08:00+07:00`);
    const outside = { addresses, now, firstRetryMs: 0, sleep() {}, progress() {} };
    const byHand = { acceptedLosses, confirmed };
    const result = await dailyRun(outside, this.host, Buffer.from('a map'), byHand).finally(close);
    const trips = publishedTrips(folderAt(this.host), datasetFileName(result.manifest.version));
    const departures = trips.flatMap(({ lineId, dayType, stops }) =>
      stops.slice(0, -1).map(call => ({ ...call, lineId, dayType, terminusId: stops.at(-1).stationId })),
    );
    return { ...result, riders: listed(departures) };
  }
}
