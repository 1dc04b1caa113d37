import { useWording } from '../../../components/common';
import { Notice } from '../../../components/ui';
import { dayNote, timesText } from '../../../i18n/journey';
import { useDataset } from '../../../store/useDataset';
import { isNextMorning, openingJourney } from '../../../transit/choices';
import { clockText } from '../../../transit/clock';
import { plan } from '../../../transit/planner';
import { hasLeft } from '../../../transit/progress';
import { FreshnessNotice } from '../../updates';
import type { Result } from '../result';
import { NightOver } from './NightOver';

/** For a journey that arrives after the time asked: whether the rider chose that, or has no choice. */
function TooLate({ query, itinerary: { journey }, now }: Result) {
  const { t } = useWording();
  const dataset = useDataset();
  const time = clockText(query.at);
  const best = openingJourney(dataset, query, now) ?? journey;
  if (best.arrive <= query.at) return <Notice text={t('route.arrivesAfter', { time })} />;
  const why = t(plan(dataset, query).length > 0 ? 'route.tooLate' : 'route.tooEarly', { time });
  return <Notice text={journey.arrive <= best.arrive ? `${why} ${t('route.earliest')}` : why} />;
}

/** What a rider must know before reading the times. */
export function Warnings(result: Result) {
  const wording = useWording();
  const { t } = wording;
  const { query, itinerary, upset, now } = result;
  const { journey, dayKind } = itinerary;
  const { serviceDay } = journey;
  const isAhead = !hasLeft(journey, now);
  const tooLate = isAhead && query.kind === 'arrive' && journey.arrive > query.at && <TooLate {...result} />;
  if (itinerary.rides.length === 0) return tooLate;

  const note = dayNote(wording, dayKind, serviceDay);
  return (
    <>
      {upset && <Notice text={t(`route.${upset.kind}`, { times: timesText(wording, upset.was) })} />}
      {wording.roughly !== '' && <Notice text={t('common.estimated')} />}
      <FreshnessNotice serviceDay={serviceDay} />
      {tooLate}
      {isNextMorning(query, journey, now) && <NightOver {...result} />}
      {note !== undefined && <Notice text={note} />}
    </>
  );
}
