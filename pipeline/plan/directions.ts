import { journeyText, laterStartText, optionText, voiceFor, type FootText } from '../../src/i18n/journey';
import { dotted, type Wording } from '../../src/i18n/wording';
import { dayOf, type Minute } from '../../src/transit/clock';
import type { Dataset } from '../../src/transit/dataset/open';
import { laterStart } from '../../src/transit/otherTrips';
import { modesNeeded, plan, type Route } from '../../src/transit/planner';

const footLines = ({ title, badge, steps, note, ifMissed }: FootText) => [
  `  ${dotted(title, badge.label)}`,
  ...[...steps.map((step, i) => `${i + 1}. ${step}`), ifMissed, note].map(line => line && `    ${line}`),
];

/** The answer to a search as plain text, in the words of the Route Result screen. */
export function directions(dataset: Dataset, wording: Wording, route: Route, at: Minute): string {
  const voice = voiceFor(dataset, wording, dayOf(at));
  const { t } = voice;
  const journeys = plan(dataset, route, at);
  const title = `${voice.station(route.originId)} → ${voice.station(route.destinationId)}`;
  if (journeys.length === 0) {
    const modes = modesNeeded(dataset, route, at).join(t('route.and'));
    return `${title}\n\n${t('route.none')}. ${modes ? t('route.needs', { modes }) : t('route.noTrains')}`;
  }
  const blocks = journeys.map(journey => {
    const text = journeyText(voice, route, journey, at);
    const option = optionText(voice, journey, journeys[0]);
    const later = laterStart(dataset, route, journey);
    const offer = later && laterStartText(voice, journey, later.journey);
    return [
      journeys.length > 1 && `== ${dotted(option.title, option.gain)}`,
      ...text.warnings,
      text.sentence,
      text.facts,
      offer && `${offer.text} ${offer.label}.`,
      ...text.parts.flatMap(part =>
        part.kind === 'ride' ? part.sentences.map(line => `  ${line}`) : footLines(part),
      ),
      text.footnote,
    ];
  });
  return [title, ...blocks.map(lines => lines.filter(Boolean).join('\n'))].join('\n\n');
}
