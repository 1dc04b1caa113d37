import type { DayKind } from './calendar';
import type { Minute } from './clock';
import type { Track } from './dataset/guides';
import type { Dataset } from './dataset/open';
import { chargesOf, type Charge } from './fares';
import { guide, trackOf } from './guidance';
import { isTight, type Journey, type Leg } from './journey';
import type { Transfer } from './model';
import { afterMissing, type Onward } from './onward';
import type { Query } from './query';
import { sectionsOf, trainsFrom, type Section } from './trains';
import { wrongTrainsAmong, type WrongTrain } from './wrongTrains';

/** On most lines, the train before a rider's own left within this time. */
const USUAL_GAP = 15;
/** Nobody stands on a platform for longer. */
const LONGEST_GAP = 180;
/** From this many minutes, time at a change is a wait, and no longer time in hand. */
export const LONG_WAIT = 10;

export interface Ride {
  leg: Leg;
  sections: Section[];
  track?: Track;
  wrongTrains: WrongTrain[];
  /** The change or the walk that leads to it. */
  approach?: Transfer;
  /** Set after another train. */
  connection?: {
    wait: number;
    tight: boolean;
    /** Missing for the night's last. */
    ifMissed?: Onward;
  };
  /** Set if the next ride comes back, because this train skips the rider's stop or that one skips their start. */
  doublesBack?: { skippedBy: 'this' | 'next'; stationId: string };
}

/** A journey as the rider lives it. */
export interface Itinerary {
  journey: Journey;
  dayKind: DayKind;
  rides: Ride[];
  /** From the last train to the destination, or the whole way. */
  lastWalk?: Transfer;
  charges: Charge[];
}

function rideOf(dataset: Dataset, { legs, serviceDay }: Journey, index: number): Ride {
  const leg = legs[index];
  const since = (from: Minute) => trainsFrom(dataset, leg.fromId, serviceDay, from, leg.depart);
  const recent = since(index > 0 ? legs[index - 1].arrive : leg.depart - USUAL_GAP);
  const sections = sectionsOf(dataset, serviceDay, leg);
  const { heading } = sections[0];
  const seen = wrongTrainsAmong(recent, heading, leg);
  // Nothing tells how long the rider has stood at the first station.
  const { wrongTrains } =
    index > 0 || seen.complete ? seen : wrongTrainsAmong(since(leg.depart - LONGEST_GAP), heading, leg);
  return { leg, sections, track: trackOf(dataset, leg.fromId, heading), wrongTrains };
}

/** A ride's train as it comes into the station where the rider gets off. */
function arriving({ sections }: Ride) {
  const { lastHeading, calls } = sections[sections.length - 1];
  const { lineId, direction } = lastHeading;
  return { lineId, direction, previousId: calls[calls.length - 2].stationId };
}

function onFoot(dataset: Dataset, journey: Journey, before?: Ride, after?: Ride): Transfer | undefined {
  const stationId = before?.leg.toId ?? journey.originId;
  const toStationId = after?.leg.fromId ?? journey.destinationId;
  if (stationId === toStationId && !(before && after)) return undefined;
  const walkMinutes = (after?.leg.ready ?? journey.arrive) - (before?.leg.arrive ?? journey.depart);
  const move = { stationId, toStationId, walkMinutes };
  return guide(dataset, move, before && arriving(before), after?.sections[0].heading);
}

/** Whether a ride's train runs through a station with the rider aboard. */
function runsThrough({ sections }: Ride, stationId: string): boolean {
  return sections.some(section => section.skippedIds.includes(stationId));
}

function doublingBack(ride: Ride, next: Ride): Ride['doublesBack'] {
  if (runsThrough(ride, next.leg.toId)) return { skippedBy: 'this', stationId: next.leg.toId };
  if (runsThrough(next, ride.leg.fromId)) return { skippedBy: 'next', stationId: ride.leg.fromId };
}

/** Takes a journey of this dataset: pass an older one through `revised` first. */
export function itineraryOf(dataset: Dataset, query: Query, journey: Journey): Itinerary {
  const rides = journey.legs.map((_, index) => rideOf(dataset, journey, index));
  rides.forEach((ride, index) => {
    const before = index > 0 ? rides[index - 1] : undefined;
    ride.approach = onFoot(dataset, journey, before, ride);
    if (!before) return;
    before.doublesBack = doublingBack(before, ride);
    ride.connection = {
      wait: ride.leg.depart - ride.leg.ready,
      tight: isTight(ride.leg, index),
      ifMissed: afterMissing(dataset, query, journey, index),
    };
  });
  const lastWalk = onFoot(dataset, journey, rides[rides.length - 1]);
  const dayKind = dataset.calendar.kindOf(journey.serviceDay);
  return { journey, dayKind, rides, lastWalk, charges: chargesOf(dataset, journey) };
}
