import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../../components/common';
import { Card, Icon, Row, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { space, useColours } from '../../../theme';
import { exitFor } from '../../../transit/places';
import { progressOf } from '../../../transit/progress';
import { lastCallOf } from '../../../transit/trains';
import type { Result } from '../result';
import { FootCard } from './FootCard';
import { RideStretches } from './RideStretches';
import { Stretch } from './Stretch';

/** The whole journey on one line: stations, trains, and the changes between them. */
export function Timeline(result: Result) {
  const { t, time, station } = useWording();
  const dataset = useDataset();
  const colours = useColours();
  const { itinerary, now, placeName, onOpenStation } = result;
  const { journey, rides, lastWalk } = itinerary;
  const progress = progressOf(itinerary, now);
  const exit = exitFor(dataset, placeName, journey.destinationId);
  const startsOnFoot = rides.length === 0 || rides[0].approach !== undefined;

  return (
    <Card style={styles.card}>
      {startsOnFoot && (
        <Stretch
          time={time(journey.depart)}
          name={station(journey.originId)}
          spoken={t('journey.setOffFrom', { station: station(journey.originId) })}
          dotColour={colours.quiet}
          rail={{}}
        >
          <FootCard result={result} index={0} />
        </Stretch>
      )}
      {rides.map((ride, index) => {
        const { leg, sections } = ride;
        const { lastHeading } = sections[sections.length - 1];
        const goesOn = index + 1 < rides.length || lastWalk !== undefined;
        return (
          <Fragment key={index}>
            <RideStretches
              ride={ride}
              isPast={index < progress.index && progress.stage !== 'arrived'}
              aboardAt={progress.stage === 'riding' && progress.index === index ? now : undefined}
              onOpenStation={onOpenStation}
            />
            <Stretch
              time={time(leg.arrive)}
              name={station(leg.toId)}
              spoken={t('journey.alightAt', { station: station(leg.toId) })}
              dotColour={dataset.line(lastHeading.lineId).colour}
              rail={goesOn ? {} : undefined}
              onPress={() => onOpenStation(lastCallOf(sections))}
            >
              {goesOn && <FootCard result={result} index={index + 1} />}
            </Stretch>
          </Fragment>
        );
      })}
      {lastWalk && (
        <Stretch
          time={time(journey.arrive)}
          name={station(journey.destinationId)}
          spoken={t('journey.reach', { station: station(journey.destinationId) })}
          dotColour={colours.quiet}
        />
      )}
      {exit !== undefined && (
        <Row style={styles.exit}>
          <Icon glyph={faRightFromBracket} size={14} />
          <Text type="label">{t('journey.exit', { exit, place: placeName })}</Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  exit: { marginTop: space.s },
  card: { gap: 0, paddingHorizontal: space.s + space.xs, paddingVertical: space.s },
});
