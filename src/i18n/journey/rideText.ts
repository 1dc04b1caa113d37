import type { Heading } from '../../transit/courses';
import type { Ride } from '../../transit/itinerary';
import type { TrainSign } from '../../transit/model';
import { minutesAboard, type Section } from '../../transit/trains';
import { REASONS, type WrongTrain } from '../../transit/wrongTrains';
import { dotted, type Wording } from '../wording';

export interface SectionText {
  direction: string;
  line: string;
  train?: string;
  length: string;
}

export function trackText({ t }: Wording, { track }: Ride): string | undefined {
  if (track?.track) return t('journey.track', { number: track.track });
  return track?.platform && t('journey.platform', { number: track.platform });
}

/** A train's number and where it ends, as far as they add to its direction. */
export function trainText(
  { t, name, sign }: Wording,
  heading: Omit<TrainSign, 'trainNo'>,
  trainNo: string,
): string | undefined {
  const viaAddsNothing = (heading.viaId ?? heading.direction) === heading.direction && !heading.skipsVia;
  if (viaAddsNothing && heading.destinationId === heading.direction) {
    return trainNo ? t('common.trainNo', { number: trainNo }) : undefined;
  }
  const signed = viaAddsNothing ? name(heading.destinationId) : sign(heading);
  return t(trainNo ? 'journey.numberTo' : 'journey.trainTo', { number: trainNo, sign: signed });
}

function sectionText(wording: Wording, section: Section): SectionText {
  const { calls, heading } = section;
  const minutes = minutesAboard(section);
  return {
    direction: wording.towards(heading.direction),
    line: wording.line(heading.lineId),
    train: trainText(wording, heading, section.trainNo),
    length: `${wording.counted('journey.stops', calls.length - 1)} · ${wording.roughly}${wording.duration(minutes)}`,
  };
}

/** By their signs, which hold when trains run late, unless only the time tells one from the rider's own. */
function nameTrains({ t, time, sign }: Wording, trains: WrongTrain[], own: Heading): string {
  const signs = [...new Set(trains.map(train => sign(train.heading)))];
  if (signs.includes(sign(own))) {
    if (trains.length > 2) return t('journey.anyEarlierTo', { sign: signs.join(t('journey.or')) });
    return t('journey.trainAt', { time: trains.map(train => time(train.at)).join(t('journey.or')) });
  }
  return trains.length === 1
    ? t('journey.trainAtTo', { time: time(trains[0].at), sign: signs[0] })
    : t('journey.anyTrainTo', { sign: signs.join(t('journey.or')) });
}

function warningsOf(wording: Wording, { leg, sections, wrongTrains, doublesBack }: Ride): string[] {
  const { t, name } = wording;
  const warnings: string[] = [];
  if (doublesBack) {
    const { skippedBy, stationId } = doublesBack;
    warnings.push(t(`journey.skippedBy_${skippedBy}`, { station: name(stationId), turn: name(leg.toId) }));
  }
  REASONS.forEach(reason => {
    const trains = wrongTrains.filter(train => train.reason === reason);
    if (trains.length === 0) return;
    const train = nameTrains(wording, trains, sections[0].heading);
    warnings.push(t(`journey.${reason}`, { train, station: name(leg.toId) }));
  });
  return warnings;
}

export function rideText(wording: Wording, ride: Ride) {
  // At a change within a station, the steps lead there.
  const isLedThere = ride.approach?.stationId === ride.leg.fromId;
  return {
    track: dotted(!isLedThere && ride.track?.area?.[wording.language], trackText(wording, ride)),
    sections: ride.sections.map(section => sectionText(wording, section)),
    warnings: warningsOf(wording, ride),
  };
}
