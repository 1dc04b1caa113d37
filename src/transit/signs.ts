import type { Line, TrainSign } from './model';

/** The stations of a line that a train runs through between two stops in a row. */
export function skippedBetween(line: Line, fromId: string, toId: string): string[] {
  const path =
    [line.stationIds, ...line.branches].find(ids => ids.includes(fromId) && ids.includes(toId)) ?? [];
  const from = path.indexOf(fromId);
  const to = path.indexOf(toId);
  return path.slice(Math.min(from, to) + 1, Math.max(from, to));
}

function directionOf(line: Line, hereId: string, aheadIds: string[]): string {
  const runsAlong = (path: string[]) =>
    path.includes(hereId) && path.indexOf(hereId) < path.indexOf(aheadIds[0]);
  const heading = line.headings?.find(
    ({ along, ifCallingAt }) => runsAlong(along) && (ifCallingAt?.some(id => aheadIds.includes(id)) ?? true),
  );
  if (heading) return heading.towardsId;
  const outward = [line.stationIds, ...line.branches].find(runsAlong);
  return outward ? outward[outward.length - 1] : line.stationIds[0];
}

/**
 * The sign, but for its number, of a trip that leaves a station with these stops still to make, and these
 * stations still to run through.
 */
export function signOf(
  line: Line,
  hereId: string,
  aheadIds: string[],
  skippedIds: string[],
): Omit<TrainSign, 'trainNo'> {
  const destinationId = aheadIds[aheadIds.length - 1];
  const viaId = line.viaIds?.find(
    id => id !== destinationId && (aheadIds.includes(id) || skippedIds.includes(id)),
  );
  return {
    lineId: line.id,
    direction: directionOf(line, hereId, aheadIds),
    destinationId,
    viaId,
    skipsVia: viaId !== undefined && !aheadIds.includes(viaId),
  };
}
