import { midnightOf, type Day, type Minute } from './clock';
import { buildCourse, type Heading } from './courses';
import type { Dataset } from './dataset/open';
import type { Journey, Leg } from './journey';
import type { DayType } from './model';
import { oncePer } from './once';
import { departuresOf, firstFrom, timeAt, TRAIN_BITS, TRAIN_MASK } from './search/departures';
import type { Node, TrainGroup } from './search/graph';
import type { Schedule } from './search/schedule';

/** A train's stop at a station. */
export interface Call {
  stationId: string;
  at: Minute;
  /** As it leaves, or as it came in if it goes no further. */
  heading(): Heading;
}

/** The part of a ride that is run under one number. */
export interface Section {
  trainNo: string;
  calls: Call[];
  /** The stations that it runs through between them. */
  skippedIds: string[];
  /** As it leaves the first call, and as it leaves the one before the last. */
  heading: Heading;
  lastHeading: Heading;
}

/** One train as it leaves one station. */
export interface Train {
  at: Minute;
  dayType: DayType;
  trainNo: string;
  heading: Heading;
  /** What a rider who boards it here goes through in so many stops. */
  ride(stops: number): Section[];
}

const describerOf = oncePer((dataset: Dataset) =>
  oncePer(({ pattern, dayType }: TrainGroup) => ({
    ...buildCourse(dataset, pattern),
    numbers: pattern[dayType].numbers.map(list => list.split(',')),
  })),
);

function trainAt(
  dataset: Dataset,
  schedule: Schedule,
  midnight: Minute,
  node: Node,
  departure: number,
): Train {
  const train = departure & TRAIN_MASK;
  const group = schedule.groups[schedule.groupOf[train]];
  const { stationIds, sectionOf, skips, headingAt, numbers } = describerOf(dataset)(group);
  // Slots count back from the terminus, and calls on from the start.
  const firstSlot = group.start.departureSlot;
  const boarded = firstSlot - node.departureSlot;
  const numberAt = (call: number) => numbers[sectionOf[call]][train - group.first] ?? '';

  const headingFrom = (call: number) => () => {
    if (call + 1 === stationIds.length) return headingAt(call - 1);
    return headingAt(sectionOf[call] === sectionOf[call + 1] ? call : call + 1);
  };

  function rideFrom(first: number, stops: number): Section[] {
    const last = Math.min(first + stops, sectionOf.lastIndexOf(sectionOf[first]));
    if (last <= first) return [];
    const calls: Call[] = [];
    for (let call = first; call <= last; call++) {
      calls.push({
        stationId: stationIds[call],
        at: midnight + timeAt(schedule, train, firstSlot - call),
        heading: headingFrom(call),
      });
    }
    const section = {
      trainNo: numberAt(first),
      calls,
      skippedIds: skips.slice(first, last).flat(),
      heading: headingAt(first),
      lastHeading: headingAt(last - 1),
    };
    return [section].concat(rideFrom(last + 1, stops - (last - first)));
  }

  return {
    at: midnight + (departure >> TRAIN_BITS),
    dayType: group.dayType,
    trainNo: numberAt(boarded),
    heading: headingAt(boarded),
    ride: stops => rideFrom(boarded, stops),
  };
}

/**
 * The trains that leave a station on a service day, in order, between two times and at both. Each operator's
 * are those of the timetable that it runs that day.
 */
export function trainsFrom(
  dataset: Dataset,
  stationId: string,
  serviceDay: Day,
  from: Minute = midnightOf(serviceDay),
  until: Minute = Infinity,
): Train[] {
  const schedule = dataset.scheduleOf(dataset.calendar.kindOf(serviceDay));
  const midnight = midnightOf(serviceDay);
  const trains: Train[] = [];
  const stop = schedule.stops[dataset.stationIndex.get(stationId) ?? -1];
  for (let node = stop?.leaving; node; node = node.sibling) {
    const departures = departuresOf(schedule, node);
    for (let i = firstFrom(departures, from - midnight); i < departures.length; i++) {
      if (midnight + (departures[i] >> TRAIN_BITS) > until) break;
      trains.push(trainAt(dataset, schedule, midnight, node, departures[i]));
    }
  }
  return trains.sort((a, b) => a.at - b.at || (a.heading.destinationId < b.heading.destinationId ? -1 : 1));
}

export const minutesAboard = ({ calls }: Section): number => calls[calls.length - 1].at - calls[0].at;

export function lastCallOf(sections: Section[]): Call {
  const { calls } = sections[sections.length - 1];
  return calls[calls.length - 1];
}

/** Whether a train goes where a leg does, in as many stops. */
export const runsLeg = ({ heading }: Train, leg: Leg): boolean =>
  heading.aheadIds[leg.stops - 1] === leg.toId;

/** The ride that a leg of this dataset stands for. */
export function sectionsOf(dataset: Dataset, serviceDay: Day, leg: Leg): Section[] {
  const sections = trainsFrom(dataset, leg.fromId, serviceDay, leg.depart, leg.depart)
    .filter(train => train.heading.lineId === leg.lineId && runsLeg(train, leg))
    .map(train => train.ride(leg.stops))
    .find(ride => lastCallOf(ride).at === leg.arrive);
  if (!sections) throw new Error(`No train runs from ${leg.fromId} to ${leg.toId} at this leg's times.`);
  return sections;
}

/** A journey's lines in order. A train that changes line on the way gives both. */
export const lineIdsOf = (dataset: Dataset, { legs, serviceDay }: Journey): string[] =>
  legs.flatMap(leg => [
    ...new Set(sectionsOf(dataset, serviceDay, leg).map(({ heading }) => heading.lineId)),
  ]);
