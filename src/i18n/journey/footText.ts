import { LONG_WAIT, type Itinerary } from '../../transit/itinerary';
import type { Journey } from '../../transit/journey';
import type { Transfer } from '../../transit/model';
import type { Onward } from '../../transit/onward';
import type { Wording } from '../wording';

export interface FootText {
  walk: string;
  /** Between two trains: the minutes in hand, or that there are too few. */
  wait?: string;
  steps: string[];
  ifMissed?: string;
}

/** For a station without guidance. It never says to change to the line that the rider is on. */
function plainSteps({ t, line }: Wording, { fromLineId, toLineId }: Transfer): string[] {
  if (!fromLineId || !toLineId) return [];
  return [
    toLineId === fromLineId ? t('journey.changeTrain') : t('journey.changeLine', { line: line(toLineId) }),
  ];
}

/** "towards Bekasi, change at Jatinegara", for a journey from its `index`th leg on. */
export function otherWayText(
  { t, name }: Wording,
  { legs }: Journey,
  direction: string,
  index: number,
): string {
  const stations = legs
    .slice(index, -1)
    .map(leg => name(leg.toId))
    .join(t('journey.and'));
  return t(stations ? 'journey.wayChanging' : 'journey.wayDirect', { direction: name(direction), stations });
}

/** "the 08:12", and the way that it goes if that is not the rider's own. */
export function onwardText(wording: Wording, { journey, otherWay }: Onward, index: number): string {
  const train = wording.t('journey.theOne', { time: wording.time(journey.legs[index].depart) });
  return otherWay ? `${train} ${otherWayText(wording, journey, otherWay, index)}` : train;
}

function ifMissedText(wording: Wording, { rides }: Itinerary, index: number): string | undefined {
  const { t, time, roughly } = wording;
  const { leg, connection } = rides[index];
  const next = connection?.ifMissed;
  if (!next) {
    return roughly ? t('journey.mayBeLast') : t('journey.lastConnection', { time: time(leg.depart) });
  }
  if (!connection.tight) return undefined;
  return t('journey.ifMissed', {
    time: time(leg.depart),
    next: onwardText(wording, next, index),
    arrive: time(next.journey.arrive),
  });
}

/** The change or walk before the `index`th ride, or after the last. */
export function footText(wording: Wording, itinerary: Itinerary, index: number): FootText | undefined {
  const { t, duration } = wording;
  const { rides, lastWalk } = itinerary;
  const transfer = index < rides.length ? rides[index].approach : lastWalk;
  if (!transfer) return undefined;
  const guided = wording.language === 'id' ? transfer.stepsId : transfer.stepsEn;
  const steps = guided.length > 0 ? guided : plainSteps(wording, transfer);
  const walk = t('journey.walk', { duration: duration(transfer.walkMinutes) });
  const connection = rides[index]?.connection;
  if (!connection) return { walk, steps };
  const wait = t(connection.wait >= LONG_WAIT ? 'journey.wait' : 'journey.spare', {
    duration: wording.roughly + duration(connection.wait),
  });
  return {
    walk,
    steps,
    wait: connection.tight ? t('journey.tight') : wait,
    ifMissed: ifMissedText(wording, itinerary, index),
  };
}
