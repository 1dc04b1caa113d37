import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useDeferredValue, useMemo } from 'react';
import { Notice, Text } from '../../../components/ui';
import { journeyText, laterStartText, type Voice } from '../../../i18n/journey';
import type { Minute } from '../../../transit/clock';
import type { Route } from '../../../transit/planner';
import type { Call } from '../../../transit/sections';
import { FootCard } from '../components/FootCard';
import { Options } from '../components/Options';
import { RideCard } from '../components/RideCard';
import { SummaryCard } from '../components/SummaryCard';
import type { Trips } from '../hooks/useTrips';

interface Props {
  voice: Voice;
  route: Route;
  trips: Trips;
  now: Minute;
  onSearchFromNow(): void;
  onOpenStation(call: Call): void;
}

export function RouteView({ voice, route, trips, now, onSearchFromNow, onOpenStation }: Props) {
  const { t } = voice;
  const { journey, at } = trips;
  const text = useMemo(() => journeyText(voice, route, journey, at), [voice, route, journey, at]);
  // The screen opens on its summary, and draws the legs while it slides in.
  const opened = useDeferredValue(true, false);
  const offer = trips.laterStart && laterStartText(voice, journey, trips.laterStart);

  return (
    <>
      {text.warnings.map(warning => (
        <Notice key={warning} text={warning} />
      ))}
      <SummaryCard voice={voice} text={text} trips={trips} now={now} />
      {trips.byTrain && journey.depart < now && (
        <Notice
          tone="error"
          text={t('route.left')}
          action={{ label: t('route.fromNow'), onPress: onSearchFromNow }}
        />
      )}
      {trips.journeys.length > 1 && <Options voice={voice} trips={trips} />}
      {trips.isLast && <Notice text={t('route.isLast')} />}
      {offer && (
        <Notice
          tone="good"
          glyph={faMugHot}
          text={offer.text}
          action={{ label: offer.label, onPress: trips.showLaterStart }}
        />
      )}
      {opened &&
        text.parts.map((part, i) =>
          part.kind === 'ride' ? (
            <RideCard key={i} ride={part} onOpenStation={onOpenStation} />
          ) : (
            <FootCard key={i} foot={part} />
          ),
        )}
      {opened && text.footnote !== undefined && (
        <Text type="caption" ink="quiet" centred>
          {text.footnote}
        </Text>
      )}
    </>
  );
}
