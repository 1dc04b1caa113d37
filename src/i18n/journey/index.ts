import { dayTypeOf } from '../../transit/calendar';
import { clockText, dayOf, serviceDayOf, type Minute } from '../../transit/clock';
import { itineraryOf } from '../../transit/itinerary';
import type { Journey, Route } from '../../transit/planner';
import { dotted } from '../wording';
import { footText, type FootText } from './footText';
import { rideText, type RideText } from './rideText';
import type { Voice } from './voice';

export type { FootText } from './footText';
export type { CallText, RideText, SectionText } from './rideText';
export { voiceFor, type Voice } from './voice';

/** All that is said of a journey, on the screen and on the command line alike. */
export interface JourneyText {
  times: string;
  duration: string;
  facts: string;
  sentence: string;
  /** What the rider must know before reading on. */
  warnings: string[];
  parts: (RideText | FootText)[];
  footnote?: string;
}

const transfersText = ({ t, counted }: Voice, { legs }: Journey) =>
  [t('route.onFoot'), t('route.direct')][legs.length] ?? counted('route.transfers', legs.length - 1);

function timetableText(voice: Voice, { serviceDay, depart }: Journey): string {
  const timetable = voice.t(`route.${dayTypeOf(voice.dataset.calendar.kindOf(serviceDay), 'KRL')}`);
  return serviceDay === dayOf(depart)
    ? timetable
    : voice.t('route.nightOf', { timetable, date: voice.date(serviceDay) });
}

/** Explains a journey that sets off the wrong way, or overshoots and comes back. */
function oneWayText(voice: Voice, stationId: string): string | false {
  const towards = voice.onlyTowards(stationId);
  return towards !== undefined && voice.t('route.oneWay', { station: voice.station(stationId), towards });
}

/** `at` is the time that was searched from. */
export function journeyText(voice: Voice, route: Route, journey: Journey, at: Minute): JourneyText {
  const { t, dataset } = voice;
  const { depart, arrive, serviceDay } = journey;
  const byTrain = journey.legs.length > 0;
  const duration = voice.roughly + voice.duration(arrive - depart);
  const isHoliday = dataset.calendar.kindOf(serviceDay) === 'holiday';
  return {
    times: `${voice.time(depart)} – ${voice.time(arrive)}`,
    duration,
    facts: dotted(
      transfersText(voice, journey),
      voice.date(dayOf(depart)),
      byTrain && timetableText(voice, journey),
    ),
    sentence: t('route.summarySpoken', {
      depart: voice.markedTime(depart),
      arrive: voice.markedTime(arrive),
      duration,
    }),
    warnings: [
      dataset.estimated && t('common.estimated'),
      byTrain && serviceDay > serviceDayOf(at) && t('route.nightOver', { time: clockText(at) }),
      byTrain && isHoliday && t('route.holiday', { date: voice.date(serviceDay) }),
      ...[route.originId, route.destinationId].map(id => oneWayText(voice, id)),
    ].filter(warning => warning !== false),
    parts: itineraryOf(dataset, route, journey).map(part =>
      part.kind === 'ride' ? rideText(voice, part) : footText(voice, part),
    ),
    footnote: byTrain ? t(dataset.estimated ? 'route.notLive' : 'route.scheduled') : undefined,
  };
}

/** One of several ways on offer: its name, its outline, and what it gains on the lead. */
export function optionText(voice: Voice, journey: Journey, lead: Journey) {
  const { t } = voice;
  const count = lead.legs.length - journey.legs.length;
  const gains = {
    lead: undefined,
    fastest: t('route.sooner', { duration: voice.duration(lead.arrive - journey.arrive) }),
    fewerTransfers: count > 0 ? voice.counted('route.fewer', count) : t('route.lessWalking'),
  };
  return {
    kind: journey.kind,
    title: t(`route.${journey.kind}`),
    outline: dotted(
      `${voice.markedTime(journey.depart)} – ${voice.markedTime(journey.arrive)}`,
      transfersText(voice, journey),
    ),
    gain: gains[journey.kind],
  };
}

export const laterStartText = (voice: Voice, journey: Journey, later: Journey) => ({
  text: voice.t('route.laterStart', {
    duration: voice.duration(later.depart - journey.depart),
    arrive: voice.markedTime(later.arrive),
  }),
  label: voice.t('route.leaveAt', { time: voice.markedTime(later.depart) }),
});
