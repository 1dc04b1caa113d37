import { dayOf, type Day } from '../../transit/clock';
import { totalOf } from '../../transit/fares';
import type { Itinerary, Ride } from '../../transit/itinerary';
import type { Transfer } from '../../transit/model';
import { dotted, type Wording } from '../wording';
import { fareText } from './fareText';
import { footText, type FootText } from './footText';
import { rideText } from './rideText';
import { dayNote, footnote, summaryText } from './summaryText';

type MaybeText = string | false | undefined;

const joined = (lines: MaybeText[]) => lines.filter(Boolean).join('\n');
const indented = (line: MaybeText) => line && `    ${line}`;

function headline(wording: Wording, { journey, charges }: Itinerary, unmarkedDay: Day): string {
  const { times, shift, duration, facts } = summaryText(wording, journey, unmarkedDay);
  const total = totalOf(charges);
  return dotted(times, shift, duration, facts, total ? wording.rupiah(total) : undefined);
}

const footLines = (foot: FootText | undefined): MaybeText[] =>
  foot
    ? [dotted(foot.walk, foot.wait), ...foot.steps.map((step, i) => `${i + 1}. ${step}`), foot.ifMissed].map(
        indented,
      )
    : [];

function rideLines(wording: Wording, ride: Ride): MaybeText[] {
  const { t, time, station } = wording;
  const { track, sections, warnings } = rideText(wording, ride);
  const lines = sections.flatMap(({ direction, line, train, length }, i) => {
    const { at, stationId } = ride.sections[i].calls[0];
    const step = t(i === 0 ? 'journey.boardAt' : 'journey.stayAt', { station: station(stationId) });
    const details = [dotted(direction, line, train, length)].concat(i === 0 ? warnings : []);
    return [`  ${time(at)} ${dotted(step, i === 0 && track)}`, ...details.map(indented)];
  });
  return lines.concat(
    `  ${time(ride.leg.arrive)} ${t('journey.alightAt', { station: station(ride.leg.toId) })}`,
  );
}

/** All that the result says of a journey. */
export function fullText(wording: Wording, itinerary: Itinerary, unmarkedDay: Day): string {
  const { journey, rides, charges, dayKind } = itinerary;
  return joined([
    wording.roughly && wording.t('common.estimated'),
    rides.length > 0 && dayNote(wording, dayKind, journey.serviceDay),
    headline(wording, itinerary, unmarkedDay),
    ...rides.flatMap((ride, i) =>
      footLines(footText(wording, itinerary, i)).concat(rideLines(wording, ride)),
    ),
    ...footLines(footText(wording, itinerary, rides.length)),
    ...charges.map(charge => {
      const { operator, amount, basis, payment } = fareText(wording, charge);
      return dotted(`${operator} ${amount}`, basis, payment);
    }),
    footnote(wording, itinerary),
  ]);
}

/** A few lines for a chat. They give the date, and no word such as "tomorrow", since they may be read later. */
export function shareText(wording: Wording, itinerary: Itinerary): string {
  const { t, time, station } = wording;
  const { journey, rides, lastWalk } = itinerary;
  const walk = (transfer: Transfer | undefined) =>
    transfer &&
    transfer.stationId !== transfer.toStationId &&
    `${t('journey.walk', { duration: wording.duration(transfer.walkMinutes) })} → ${station(transfer.toStationId)}`;
  return joined([
    wording.ends(journey),
    headline(wording, itinerary, dayOf(journey.depart)),
    ...rides.flatMap(({ approach, leg, sections }) => [
      walk(approach),
      dotted(
        `${time(leg.depart)} ${station(leg.fromId)} → ${time(leg.arrive)} ${station(leg.toId)}`,
        wording.line(leg.lineId),
        wording.towards(sections[0].heading.direction),
      ),
    ]),
    walk(lastWalk),
    dotted('Sambung', t(wording.roughly ? 'journey.byEstimate' : 'journey.byTimetable')),
  ]);
}
