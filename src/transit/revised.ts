import type { Day, Minute } from './clock';
import type { Dataset } from './dataset/open';
import type { Journey, Leg } from './journey';
import { nextOnward } from './onward';
import type { Query } from './query';
import { lastCallOf, runsLeg, trainsFrom } from './trains';

/** A train whose times have moved further than this is another train. */
const FURTHEST_MOVE = 15;

/** The change time of one station, or the walk between two. Infinity if there is no such way. */
function minutesOnFoot({ file, stationIndex }: Dataset, fromId: string, toId: string): number {
  const from = stationIndex.get(fromId) ?? -1;
  const to = stationIndex.get(toId);
  const walk = file.walks.find(each => each.from === from && each.to === to);
  return (from === to ? file.stations[from].change : walk?.minutes) ?? Infinity;
}

/** The leg on the train whose times are nearest its own, of those that leave at `earliest` or later. */
function onNearestTrain(dataset: Dataset, serviceDay: Day, leg: Leg, earliest: Minute): Leg | undefined {
  const moveOf = (other: Leg) =>
    Math.max(Math.abs(other.depart - leg.depart), Math.abs(other.arrive - leg.arrive));
  const isOtherwiseAlike = (other: Leg) => Number(other.lineId === leg.lineId && other.stops === leg.stops);
  const from = Math.max(earliest, leg.depart - FURTHEST_MOVE);
  return trainsFrom(dataset, leg.fromId, serviceDay, from, leg.depart + FURTHEST_MOVE)
    .filter(train => train.heading.aheadIds.includes(leg.toId))
    .map(train => {
      const { lineId, aheadIds } = train.heading;
      const stops = runsLeg(train, leg) ? leg.stops : aheadIds.indexOf(leg.toId) + 1;
      return { ...leg, lineId, stops, depart: train.at, arrive: lastCallOf(train.ride(stops)).at };
    })
    .filter(other => moveOf(other) <= FURTHEST_MOVE)
    .sort((a, b) => moveOf(a) - moveOf(b) || isOtherwiseAlike(b) - isOtherwiseAlike(a))[0];
}

/**
 * A journey that was planned on any dataset, as this one has it: on the same trains, or the nearest
 * that still connect, or else by the next way on from that change. Nothing if it can no longer be made.
 */
export function revised(dataset: Dataset, query: Query, journey: Journey): Journey | undefined {
  const { extra } = query;
  const endWalk = (fromId: string, toId: string) =>
    fromId === toId ? 0 : minutesOnFoot(dataset, fromId, toId) + extra;
  const legs: Leg[] = [];
  for (const planned of journey.legs) {
    const before: Leg | undefined = legs[legs.length - 1];
    const ready = before ? before.arrive + minutesOnFoot(dataset, before.toId, planned.fromId) + extra : 0;
    const leg = onNearestTrain(dataset, journey.serviceDay, planned, ready);
    if (leg) {
      legs.push({ ...leg, ready: before ? ready : leg.depart });
      continue;
    }
    const soFar = { ...journey, legs: legs.concat({ ...planned, ready }) };
    const onward = before && nextOnward(dataset, query, soFar, legs.length, ready);
    if (!onward) return undefined;
    legs.push(...onward.journey.legs.slice(legs.length));
    break;
  }
  const last = legs[legs.length - 1] ?? { toId: journey.originId, arrive: journey.depart };
  const depart = legs[0] ? legs[0].depart - endWalk(journey.originId, legs[0].fromId) : journey.depart;
  const arrive = last.arrive + endWalk(last.toId, journey.destinationId);
  return Number.isFinite(arrive - depart) ? { ...journey, depart, arrive, legs } : undefined;
}
