import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { useState } from 'react';
import { View } from 'react-native';
import { showToast, useWording } from '../../../components/common';
import { Icon, Text, Touch, type Action } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { space, themedStyles } from '../../../theme';
import { isNextMorning, unmarkedDayOf } from '../../../transit/choices';
import { dayOf } from '../../../transit/clock';
import { plan } from '../../../transit/planner';
import { hasLeft, isUnderWay } from '../../../transit/progress';
import { leavingAt } from '../../../transit/query';
import { keep } from '../../kept';
import { useDepartures } from '../hooks/useDepartures';
import type { Result } from '../result';
import { AllDepartures } from './AllDepartures';
import { Strip } from './Strip';

/** The other departures, under the thumb. */
export function Footer({ query, itinerary, placeName, now, onChoose, onAsk }: Result) {
  const { t, time, station } = useWording();
  const dataset = useDataset();
  const styles = useStyles();
  const { journey } = itinerary;
  const departures = useDepartures(query, journey);
  const last = isNextMorning(query, journey, now) ? departures.lastBefore : departures.last;
  const [listsAll, setListsAll] = useState(false);

  function goOnAsBefore() {
    // The rider may have left this screen by now.
    keep({ query, journey, placeName });
    onAsk(query, journey);
  }

  function nextDeparture(): Action | undefined {
    const fromNow = leavingAt(query, now);
    const [next] = plan(dataset, fromNow);
    if (!next) return undefined;
    const key = dayOf(next.depart) > dayOf(now) ? 'route.notOnItTomorrow' : 'route.notOnIt';
    const origin = station(query.originId);
    function startAgain() {
      // A rider who has to arrive by a time still has to.
      onAsk(query.kind === 'arrive' ? query : fromNow, next);
      const isPastFirstTrain = isUnderWay(journey, now) && now > journey.legs[0].arrive;
      if (!isPastFirstTrain) return;
      const action = { label: t('saved.undo'), onPress: goOnAsBefore };
      showToast({ text: t('route.startedAgain', { station: origin }), action });
    }
    return { label: t(key, { station: origin, time: time(next.depart) }), onPress: startAgain };
  }

  function lastDeparture(): Action | undefined {
    if (!last || hasLeft(last, now)) return undefined;
    return { label: t('route.lastAt', { time: time(last.depart) }), onPress: () => onChoose(last) };
  }
  const link = hasLeft(journey, now) ? nextDeparture() : lastDeparture();

  return (
    <View style={styles.footer}>
      <View style={styles.links}>
        <Touch style={styles.all} onPress={() => setListsAll(true)}>
          <Icon glyph={faListUl} size={13} />
          <Text type="tag" ink="accent">
            {t('route.all')}
          </Text>
        </Touch>
        {link && (
          <Touch purpose={link.label} style={styles.link} onPress={link.onPress}>
            <Text type="tag" ink="accent" style={styles.linkText}>
              {link.label}
            </Text>
          </Touch>
        )}
      </View>
      {!isUnderWay(journey, now) && (
        <Strip
          departures={departures}
          unmarkedDay={unmarkedDayOf(query, journey, now)}
          now={now}
          onChoose={onChoose}
        />
      )}
      {listsAll && (
        <AllDepartures
          departures={departures}
          now={now}
          onChoose={onChoose}
          onClose={() => setListsAll(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  footer: { borderTopWidth: 1, borderColor: colours.border, backgroundColor: colours.card },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingHorizontal: space.s + space.xs,
  },
  link: { flexGrow: 1, flexBasis: '35%', paddingVertical: space.xs },
  linkText: { textAlign: 'right' },
  all: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, maxWidth: '100%' },
}));
