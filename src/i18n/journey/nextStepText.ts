import type { Minute } from '../../transit/clock';
import type { Itinerary, Ride } from '../../transit/itinerary';
import type { Progress } from '../../transit/progress';
import type { Wording } from '../wording';
import { rideText, trackText } from './rideText';

interface NextStep {
  /** "Get off at Manggarai", without its time. */
  step: string;
  at: Minute;
  detail?: string;
}

function trainOf(wording: Wording, ride: Ride): string {
  const station = wording.name(ride.sections[0].heading.direction);
  const train = wording.t('journey.theTrain', { time: wording.time(ride.leg.depart), station });
  const track = trackText(wording, ride);
  return track ? `${train}, ${track.toLowerCase()}` : train;
}

/** What the rider has to do next. */
export function nextStepText(
  wording: Wording,
  { journey, rides }: Itinerary,
  { stage, index }: Progress,
): NextStep {
  const { t, station } = wording;
  if (index === rides.length) {
    const key = stage === 'arrived' ? 'journey.dueAt' : 'journey.reach';
    return { step: t(key, { station: station(journey.destinationId) }), at: journey.arrive };
  }
  const { leg, approach } = rides[index];
  if (stage === 'before' && approach) {
    return { step: t('journey.setOffFrom', { station: station(journey.originId) }), at: journey.depart };
  }
  if (stage !== 'riding') {
    const isWalk = approach !== undefined && approach.stationId !== leg.fromId;
    const take = t(isWalk ? 'journey.walkAndTake' : 'journey.take', {
      train: trainOf(wording, rides[index]),
    });
    const detail = [take, ...rideText(wording, rides[index]).warnings].join('\n');
    return { step: t('journey.boardAt', { station: station(leg.fromId) }), at: leg.depart, detail };
  }
  const following: Ride | undefined = rides[index + 1];
  const nextId = following?.leg.fromId ?? journey.destinationId;
  const next = [
    nextId !== leg.toId && t('journey.walkTo', { station: station(nextId) }),
    following && trainOf(wording, following),
  ]
    .filter(Boolean)
    .join(t('journey.forTrain'));
  return {
    step: t('journey.alightAt', { station: station(leg.toId) }),
    at: leg.arrive,
    detail: next ? t('journey.then', { next }) : undefined,
  };
}
