import { fullText, summaryText, tightText, transfersText } from '../../src/i18n/journey';
import { dotted, type Wording } from '../../src/i18n/wording';
import {
  lastJourneyIn,
  laterStart,
  openingJourney,
  tagOf,
  tagsAmong,
  unmarkedDayOf,
} from '../../src/transit/choices';
import { clockText, serviceDayOf } from '../../src/transit/clock';
import type { Dataset } from '../../src/transit/dataset/open';
import { dayList } from '../../src/transit/dayList';
import { chargesOf, totalOf } from '../../src/transit/fares';
import { itineraryOf } from '../../src/transit/itinerary';
import { exitFor } from '../../src/transit/places';
import { modesNeeded, plan } from '../../src/transit/planner';
import type { Query } from '../../src/transit/query';

/** The command line answers for any date, so no train counts as having left. */
const LONG_AGO = 0;

function noRoute(dataset: Dataset, { t }: Wording, query: Query): string {
  const modes = modesNeeded(dataset, query).join(t('journey.and'));
  return `${t('route.none')}. ${modes ? t('route.needs', { modes }) : t('route.noTrains')}`;
}

/** The answer to a search as plain text, in the words of the result screen. */
export function directions(dataset: Dataset, wording: Wording, query: Query, place?: string): string {
  const { t, time } = wording;
  const lead = openingJourney(dataset, query, LONG_AGO);
  if (!lead) return `${wording.ends(query)}\n\n${noRoute(dataset, wording, query)}`;
  const journeys = query.kind === 'depart' ? plan(dataset, query) : [lead];
  const tags = tagsAmong(journeys, journeys);
  const exit = exitFor(dataset, place, query.destinationId);
  const blocks = journeys.map(journey => {
    const tag = tagOf(tags, journey);
    const later = laterStart(dataset, query, journey);
    const isLate = query.kind === 'arrive' && journey.arrive > query.at;
    return [
      tag && `== ${t(`route.${tag}`)}`,
      isLate && `${t('route.tooEarly', { time: clockText(query.at) })} ${t('route.earliest')}`,
      fullText(wording, itineraryOf(dataset, query, journey), unmarkedDayOf(query, journey, LONG_AGO)),
      exit && t('journey.exit', { exit, place }),
      later && t('route.laterStart', { time: time(later.depart), arrive: time(later.arrive) }),
    ];
  });
  return [wording.ends(query), ...blocks.map(lines => lines.filter(Boolean).join('\n'))].join('\n\n');
}

/** The list of the query's service day, a line for each journey. A walk has none, so it gets its directions. */
export function allJourneys(dataset: Dataset, wording: Wording, query: Query): string {
  const { t } = wording;
  const serviceDay = serviceDayOf(query.at);
  const list = dayList(dataset, query, serviceDay);
  if (list.length === 0) return directions(dataset, wording, query);
  const last = lastJourneyIn(dataset, list, serviceDay);
  const lines = list.map(journey => {
    const { times, duration, shift } = summaryText(wording, journey, serviceDay);
    const fare = totalOf(chargesOf(dataset, journey));
    return dotted(
      times,
      shift,
      duration,
      transfersText(wording, journey),
      tightText(wording, journey),
      fare !== undefined && wording.rupiah(fare),
      journey === last && t('route.last'),
    );
  });
  const timetable = dataset.estimated
    ? t('common.estimated')
    : t(`journey.${dataset.calendar.kindOf(serviceDay)}`);
  return [dotted(wording.ends(query), wording.date(serviceDay), timetable), '', ...lines].join('\n');
}
