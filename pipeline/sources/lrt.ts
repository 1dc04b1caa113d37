import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { DAY_TYPES } from '../../src/transit/model';
import type { StopTime, FeedTrip } from '../feed';
import { AS_SPREADSHEETS_SAVE } from '../gtfs/table';
import { callAt, dateAt, readSeconds } from '../gtfs/times';
import { getJson, getText } from './http';
import type { Offer, Visit } from './source';
import { codesOf, stationsOf } from './stations';
import { tripsOf, waysOf, type Way } from './unnumbered';

export const LRT_COPY_FOLDER = 'apps/api/src/operators/lrtjbdb/timetables';

const DAY_CODES = { weekday: 'WD', weekend: 'WE' };
const FILE_NAME = /^([A-Z\d]+)_[A-Z]+_[A-Z\d]+_W[DE]\.csv$/;

const lastCommit = v.looseTuple([
  v.object({
    sha: v.pipe(v.string(), v.hexadecimal()),
    commit: v.object({ committer: v.object({ date: v.pipe(v.string(), v.isoTimestamp()) }) }),
  }),
]);
const listing = v.array(v.object({ name: v.string() }));

const fileOf = ({ line, terminusId, dayType }: Way, stationId: string) =>
  `${codesOf(stationId)[0]}_${line.code}_${codesOf(terminusId)[0]}_${DAY_CODES[dayType]}.csv`;

function readBoard(name: string, text: string, stationId: string): StopTime[] {
  try {
    const rows = parse(text, AS_SPREADSHEETS_SAVE);
    if (rows.length === 0) throw new Error('the file is empty.');
    return rows.map(([time]) => callAt(stationId, readSeconds(time)));
  } catch (error) {
    throw new Error(`${name}: ${(error as Error).message}`);
  }
}

/** Row n of each station's file is the same train. */
export async function readWay(way: Way, readFile: (name: string) => Promise<string>): Promise<FeedTrip[]> {
  const boards: StopTime[][] = [];
  for (const stationId of way.stationIds) {
    const name = fileOf(way, stationId);
    const board = readBoard(name, await readFile(name), stationId);
    boards.push(board);
    if (board.length !== boards[0].length) {
      throw new Error(
        `${name} has ${board.length} trains, and the stations before it have ${boards[0].length}.`,
      );
    }
  }
  return tripsOf(
    way,
    boards[0].map((_, train) => boards.map(board => board[train])),
  );
}

/** The files carry no date, so the folder's last commit gives it. All are read at that commit. */
export async function openLrtCopy(visit: Visit): Promise<Offer> {
  const { openCopyApi, openCopyFiles } = visit.addresses;
  const headers = visit.githubToken ? { authorization: `Bearer ${visit.githubToken}` } : undefined;
  const [{ sha, commit }] = await getJson(
    visit,
    `${openCopyApi}/commits?path=${LRT_COPY_FOLDER}&per_page=1`,
    lastCommit,
    headers,
  );
  return {
    date: dateAt(Date.parse(commit.committer.date)),
    dayTypes: DAY_TYPES,
    async readTrips() {
      const stations = stationsOf('LRT');
      const files = await getJson(
        visit,
        `${openCopyApi}/contents/${LRT_COPY_FOLDER}?ref=${sha}`,
        listing,
        headers,
      );
      const codes = files.flatMap(({ name }) => FILE_NAME.exec(name)?.[1] ?? []);
      // Only known stations' files are read, so a new one would pass unseen.
      codes.forEach(code => stations.idOf(code));

      const trips: FeedTrip[] = [];
      const readFile = (name: string) => getText(visit, `${openCopyFiles}/${sha}/${LRT_COPY_FOLDER}/${name}`);
      for (const way of waysOf('LRT')) {
        visit.progress(`  ${way.line.name} line to ${way.terminusId}, ${way.dayType}`);
        trips.push(...(await readWay(way, readFile)));
      }
      return trips;
    },
  };
}
