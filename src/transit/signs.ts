import type { Line, TrainSign } from './model';

function directionOf(line: Line, stationIds: string[], at: number): string {
  const ahead = stationIds.slice(at + 1);
  const runsAlong = (path: string[]) =>
    path.includes(stationIds[at]) && path.indexOf(stationIds[at]) < path.indexOf(ahead[0]);
  const heading = line.headings?.find(
    ({ along, ifCallingAt }) => runsAlong(along) && (ifCallingAt?.some(id => ahead.includes(id)) ?? true),
  );
  if (heading) return heading.towardsId;
  const outward = [line.stationIds, ...line.branches].find(runsAlong);
  return outward ? outward[outward.length - 1] : line.stationIds[0];
}

/** The sign, but for its number, of a trip with these stops as it leaves the `at`th. */
export function signOf(line: Line, stationIds: string[], at: number): Omit<TrainSign, 'trainNo'> {
  const passed = stationIds.slice(1, -1);
  return {
    lineId: line.id,
    direction: directionOf(line, stationIds, at),
    destinationId: stationIds[stationIds.length - 1],
    viaId: line.vias?.find(via => passed.includes(via.passingId))?.signedId,
  };
}
