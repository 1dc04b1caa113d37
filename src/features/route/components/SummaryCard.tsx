import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../components/common';
import { Card, Icon, Text, Touch } from '../../../components/ui';
import { spokenTimes, summaryText } from '../../../i18n/journey';
import { wrappingAtDots } from '../../../i18n/wording';
import { space } from '../../../theme';
import { unmarkedDayOf } from '../../../transit/choices';
import { totalOf } from '../../../transit/fares';
import { COUNTDOWN_MINUTES } from '../../../transit/progress';
import type { Result } from '../result';
import { DurationBar } from './DurationBar';
import { Fares } from './Fares';

export function SummaryCard({ query, itinerary, now }: Result) {
  const wording = useWording();
  const { t } = wording;
  const [unfolded, setUnfolded] = useState(false);
  const { journey, charges } = itinerary;
  const { times, duration, shift, facts } = summaryText(wording, journey, unmarkedDayOf(query, journey, now));
  const total = totalOf(charges);
  const fare = total === undefined ? t('journey.fare') : wording.rupiah(total);
  const minutesLeft = journey.depart - now;
  const leavesSoon = charges.length > 0 && minutesLeft >= 0 && minutesLeft < COUNTDOWN_MINUTES;

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={spokenTimes(wording, journey)} style={styles.line}>
        <Text type="title" tabular>
          {times}
        </Text>
        <Text type="value">{duration}</Text>
      </View>
      <View style={styles.line}>
        <Text type="caption" ink="quiet" style={styles.facts}>
          {shift !== undefined && <Text type="tag" ink="caution">{`${shift} · `}</Text>}
          {leavesSoon && (
            <Text
              type="tag"
              ink="accent"
            >{`${t('journey.leaves', { when: wording.countdown(minutesLeft) })} · `}</Text>
          )}
          {wrappingAtDots(facts)}
        </Text>
        {charges.length > 0 && (
          <Touch
            aria-label={total === undefined ? fare : `${t('journey.fare')}: ${fare}`}
            aria-expanded={unfolded}
            style={styles.fare}
            onPress={() => setUnfolded(!unfolded)}
          >
            <Text type="label" ink="accent">
              {fare}
            </Text>
            <Icon glyph={unfolded ? faChevronUp : faChevronDown} size={12} />
          </Touch>
        )}
      </View>
      <DurationBar itinerary={itinerary} />
      {unfolded && <Fares charges={charges} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.s + space.xs, paddingTop: space.s },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  facts: { flexGrow: 1, flexBasis: '55%' },
  // A full target that takes only a line's height.
  fare: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.s },
});
