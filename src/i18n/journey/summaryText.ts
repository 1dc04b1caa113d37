import type { DayKind } from '../../transit/calendar';
import { dayOf, type Day } from '../../transit/clock';
import type { Itinerary } from '../../transit/itinerary';
import { isTight, type Journey } from '../../transit/journey';
import { dotted, type Wording } from '../wording';

export const timesText = ({ time }: Wording, { depart, arrive }: Journey): string =>
  `${time(depart)} – ${time(arrive)}`;

export const durationText = (wording: Wording, { depart, arrive }: Journey): string =>
  wording.roughly + wording.duration(arrive - depart);

export const spokenTimes = (wording: Wording, journey: Journey): string =>
  wording.t('journey.spoken', {
    depart: wording.time(journey.depart),
    arrive: wording.time(journey.arrive),
    duration: durationText(wording, journey),
  });

export function transfersText({ t, counted }: Wording, { legs }: Journey): string {
  if (legs.length > 1) return counted('journey.transfers', legs.length - 1);
  return t(legs.length === 0 ? 'journey.onFoot' : 'journey.direct');
}

export function tightText({ t, name }: Wording, { legs }: Journey): string | undefined {
  const tight = legs.filter(isTight);
  if (tight.length > 1) return t('route.tightChanges', { number: tight.length });
  return tight[0] && t('route.tightAt', { station: name(tight[0].fromId) });
}

/** `shift` is "+1 day" for a journey that leaves or arrives on the date after `unmarkedDay`. */
export function summaryText(wording: Wording, journey: Journey, unmarkedDay: Day) {
  const { depart, arrive } = journey;
  const shift = dayOf(arrive) > unmarkedDay ? wording.dayShift(arrive, unmarkedDay) : undefined;
  return {
    times: timesText(wording, journey),
    duration: durationText(wording, journey),
    shift:
      dayOf(depart) > unmarkedDay
        ? wording.dayShift(depart, unmarkedDay)
        : shift && wording.t('journey.arrivesShifted', { shift }),
    facts: dotted(transfersText(wording, journey), wording.date(dayOf(depart))),
  };
}

/** Why a working day does not run its usual timetable. */
export const dayNote = ({ t, date }: Wording, kind: DayKind, serviceDay: Day): string | undefined =>
  kind === 'holiday' || kind === 'collectiveLeave'
    ? t(`journey.${kind}Note`, { date: date(serviceDay) })
    : undefined;

/** Explains a long way round from or to a station that is served one way only, unless a ride already does. */
function oneWayNote({ t, name, onlyTowards }: Wording, { journey, rides }: Itinerary): string | undefined {
  const id = [journey.originId, journey.destinationId].find(onlyTowards);
  if (!id || rides.some(ride => ride.doublesBack)) return undefined;
  return t('journey.oneWay', { station: name(id), towards: onlyTowards(id) });
}

/** How far a rider can trust the figures. */
export function footnote(wording: Wording, itinerary: Itinerary): string {
  const { t, date, roughly } = wording;
  const { journey, dayKind, rides, lastWalk } = itinerary;
  const timetable = t(roughly ? 'journey.estimated' : 'journey.scheduled', {
    date: date(journey.serviceDay),
    timetable: t(`journey.${dayKind}`),
  });
  return [
    oneWayNote(wording, itinerary),
    rides.length > 0 && timetable,
    (lastWalk || rides.some(ride => ride.approach)) && t('journey.walksEstimated'),
    rides.some(ride => ride.track) && t('journey.tracksChange'),
  ]
    .filter(Boolean)
    .join(' ');
}
