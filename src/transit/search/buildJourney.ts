import { midnightOf, type Day } from '../clock';
import type { Journey, Leg } from '../journey';
import { timeAt } from './departures';
import type { Label } from './labels';
import type { Schedule } from './schedule';
import type { Request } from './search';

/** When a way has to set off: at its first train, less any walk to it. */
export function setsOffAt({ start }: Request, arrival: Label): number {
  let first = arrival.boarding;
  while (first?.from.boarding) first = first.from.boarding;
  return first ? first.time - (first.from.time - start) : start;
}

/** Follows an arrival back to the origin. */
export function buildJourney(schedule: Schedule, request: Request, serviceDay: Day, arrival: Label): Journey {
  const midnight = midnightOf(serviceDay);
  const legs: Leg[] = [];
  for (let label = arrival; label.boarding && label.alighted; label = label.boarding.from) {
    const { alighted } = label;
    const { from, node, train, time } = label.boarding;
    legs.push({
      fromId: node.stop.id,
      toId: alighted.stop.id,
      lineId: node.lineId,
      ready: midnight + (from.boarding ? from.time : time),
      depart: midnight + time,
      arrive: midnight + timeAt(schedule, train, alighted.arrivalSlot),
      stops: node.stopsLeft - alighted.stopsLeft,
    });
  }
  return {
    originId: request.from.id,
    destinationId: request.to.id,
    serviceDay,
    depart: midnight + setsOffAt(request, arrival),
    arrive: midnight + arrival.time,
    legs: legs.reverse(),
  };
}
