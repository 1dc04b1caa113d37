import type { Minute } from './clock';
import type { Dataset } from './dataset/open';
import { guide } from './guidance';
import type { TrainSign, Transfer } from './model';
import { planOn, type Journey, type Leg, type Route } from './planner';
import { sectionsOf, type Section } from './sections';

/** A connection with fewer minutes to spare than this is tight. */
const COMFORTABLE_MINUTES = 2;

export interface Ride {
  kind: 'ride';
  leg: Leg;
  sections: Section[];
}

export interface Connection {
  train: TrainSign;
  spare: number;
  tight: boolean;
  /** For a tight one: the arrival after missing it, unless that day has no other way. */
  ifMissed?: Minute;
}

export interface OnFoot extends Transfer {
  kind: 'foot';
  start: Minute;
  /** Missing at the end of the journey. */
  connection?: Connection;
}

/** A journey as the rider lives it: each ride, and each change or walk around them. */
export function itineraryOf(dataset: Dataset, route: Route, journey: Journey): (Ride | OnFoot)[] {
  const { serviceDay } = journey;
  const rides = journey.legs.map((leg): Ride => ({
    kind: 'ride',
    leg,
    sections: sectionsOf(dataset, serviceDay, leg),
  }));

  function connectionTo({ leg, sections }: Ride, ready: Minute): Connection {
    const spare = leg.depart - ready;
    const tight = spare < COMFORTABLE_MINUTES;
    const rest = tight ? planOn(dataset, { ...route, originId: leg.fromId }, leg.depart + 1, serviceDay) : [];
    return { train: sections[0].boarding, spare, tight, ifMissed: rest[0]?.arrive };
  }

  function between(before: Ride | undefined, after: Ride | undefined): OnFoot[] {
    const stationId = before?.leg.toId ?? route.originId;
    const toStationId = after?.leg.fromId ?? route.destinationId;
    if (stationId === toStationId && !(before && after)) return [];
    const start = before?.leg.arrive ?? journey.depart;
    const end = (before ? after?.leg.ready : after?.leg.depart) ?? journey.arrive;
    const off = before?.sections[before.sections.length - 1].alighting;
    const transfer = guide(
      dataset,
      { stationId, toStationId, walkMinutes: end - start },
      off,
      after?.sections[0].boarding,
    );
    return [{ kind: 'foot', ...transfer, start, connection: after && connectionTo(after, end) }];
  }

  return [
    ...between(undefined, rides[0]),
    ...rides.flatMap((ride, i) => [ride, ...between(ride, rides[i + 1])]),
  ];
}
