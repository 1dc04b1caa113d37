import { dayOf, midnightOf, serviceDayOf, toServiceTime, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import { stationsOn, type Departure } from './model';
import { trainsFrom } from './trains';

/** The end of the morning peak, by when every line has been running for hours. */
const MORNING_ENDS = 9 * 60;

export interface BoardRow extends Departure {
  at: Minute;
  serviceDay: Day;
}

/** A part that is left out lets every train through. */
export interface BoardFilter {
  lineId?: string;
  direction?: string;
}

/** Where a board that starts at a time ends, for all its lines alike. */
export const boardEnd = (from: Minute): Minute => midnightOf(dayOf(from) + 1) + MORNING_ENDS;

/** A station's departures from a time to the next date's morning. */
export function boardFrom(dataset: Dataset, stationId: string, from: Minute): BoardRow[] {
  const until = boardEnd(from);
  const rows: BoardRow[] = [];
  for (let serviceDay = serviceDayOf(from); serviceDay <= dayOf(until); serviceDay++) {
    for (const { heading, trainNo, dayType, at } of trainsFrom(dataset, stationId, serviceDay, from, until)) {
      const { lineId, direction, destinationId, viaId, skipsVia } = heading;
      const time = toServiceTime(at - midnightOf(serviceDay));
      rows.push({
        stationId,
        lineId,
        trainNo,
        direction,
        destinationId,
        viaId,
        skipsVia,
        time,
        dayType,
        at,
        serviceDay,
      });
    }
  }
  return rows;
}

/**
 * What a board can be filtered by, and its rows under the filter asked for. A line or a direction that has no
 * train on the board is not on offer, and drops out of `filter`.
 */
export function filterBoard(dataset: Dataset, board: BoardRow[], asked: BoardFilter) {
  const lines = dataset.lines.filter(({ id }) => board.some(row => row.lineId === id));
  const line = lines.find(({ id }) => lines.length > 1 && id === asked.lineId);
  const onLine = line ? board.filter(row => row.lineId === line.id) : board;

  // In the order of the lines' stations, so that the chips keep their places all day.
  const order = lines.flatMap(stationsOn);
  const goesOneWay = board.every(row => row.direction === board[0].direction);
  const directions = goesOneWay ? [] : [...new Set(onLine.map(row => row.direction))];
  directions.sort((a, b) => order.indexOf(a) - order.indexOf(b));
  const direction = directions.find(id => id === asked.direction);

  return {
    lines,
    directions,
    filter: { lineId: line?.id, direction },
    rows: direction ? onLine.filter(row => row.direction === direction) : onLine,
  };
}
