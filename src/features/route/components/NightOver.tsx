import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useMemo } from 'react';
import { LineChip, useWording } from '../../../components/common';
import { Icon, Notice, Row, Stack, Text, Touch } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { radius, space, themedStyles } from '../../../theme';
import { lastJourneyIn } from '../../../transit/choices';
import { serviceDayOf } from '../../../transit/clock';
import { dayList } from '../../../transit/dayList';
import { nearbyStarts } from '../../../transit/nearby';
import { hasLeft } from '../../../transit/progress';
import { leavingAt } from '../../../transit/query';
import type { Result } from '../result';

/** Explains a journey in the morning, unless the rider chose it while that night still has one. */
export function NightOver({ query, now, onAsk }: Result) {
  const wording = useWording();
  const { t, time } = wording;
  const dataset = useDataset();
  const styles = useStyles();
  const readyAt = query.kind === 'depart' ? Math.max(query.at, now) : now;
  const night = serviceDayOf(readyAt);
  const list = useMemo(() => dayList(dataset, query, night), [dataset, query, night]);
  if (list.some(journey => !hasLeft(journey, readyAt))) return null;

  const last = lastJourneyIn(dataset, list, night);
  const starts = nearbyStarts(dataset, leavingAt(query, readyAt));
  const text = last
    ? t(hasLeft(last, now) ? 'route.lastGone' : 'route.lastEarlier', { time: time(last.depart) })
    : t('route.noneExpected');
  return (
    <Notice glyph={faMoon} text={text}>
      {starts.length > 0 && (
        <Text type="caption" ink="label">
          {t('route.nearby')}
        </Text>
      )}
      {starts.map(({ journey, metres, minutes, ...start }) => (
        <Touch key={journey.originId} style={styles.start} onPress={() => onAsk(start.query, journey)}>
          <Stack fill>
            <Row wrap style={styles.heading}>
              <LineChip line={dataset.line(journey.legs[0].lineId)} />
              <Text type="label" tabular>
                {`${wording.station(journey.originId)} ${time(journey.depart)} → ${time(journey.arrive)}`}
              </Text>
            </Row>
            <Text type="caption" ink="quiet">
              {t('route.nearbyWay', {
                distance: wording.distance(metres),
                duration: wording.duration(minutes),
              })}
            </Text>
          </Stack>
          <Icon glyph={faChevronRight} ink="quiet" size={12} />
        </Touch>
      ))}
    </Notice>
  );
}

const useStyles = themedStyles(colours => ({
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  heading: { rowGap: 0, marginBottom: 2 },
}));
