import { midnightOf, type Day, type Minute } from '../clock';
import type { Label, Node } from './graph';
import type { OptionKind } from './options';
import type { Schedule } from './schedule';
import { timeAt } from './trains';

/** A ride on one train. */
export interface Leg {
  fromId: string;
  toId: string;
  /** When the rider gets to the platform. */
  ready: Minute;
  depart: Minute;
  arrive: Minute;
  stops: number;
  /** Where the schedule has the rest: `sectionsOf` reads it out. */
  train: number;
  boarded: Node;
}

export interface Journey {
  kind: OptionKind;
  serviceDay: Day;
  /** The first train less any walk to it. */
  depart: Minute;
  arrive: Minute;
  /** Empty for a walk alone. */
  legs: Leg[];
}

export function buildJourney(
  schedule: Schedule,
  serviceDay: Day,
  asked: Minute,
  kind: OptionKind,
  arrival: Label,
): Journey {
  const midnight = midnightOf(serviceDay);
  const legs: Leg[] = [];
  for (let label = arrival; label.boarding && label.alighted; label = label.boarding.from) {
    const { alighted } = label;
    const { from, node: boarded, train, time } = label.boarding;
    legs[legs.length] = {
      fromId: boarded.stop.id,
      toId: alighted.stop.id,
      ready: midnight + from.time,
      depart: midnight + time,
      arrive: midnight + timeAt(schedule, train, alighted.arrivalSlot),
      stops: boarded.stopsLeft - alighted.stopsLeft,
      train,
      boarded,
    };
  }
  const first: Leg | undefined = legs.reverse()[0];
  const depart = first ? first.depart - (first.ready - asked) : asked;
  return { kind, serviceDay, depart, arrive: midnight + arrival.time, legs };
}
