import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { LineChip, useWording } from '../../../components/common';
import { IconButton, Text, Touch } from '../../../components/ui';
import { nextStepText } from '../../../i18n/journey';
import { dotted, type Wording } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { radius, space, themedStyles } from '../../../theme';
import { dayOf, type Minute } from '../../../transit/clock';
import { itineraryOf, type Itinerary } from '../../../transit/itinerary';
import { sameJourney } from '../../../transit/journey';
import { progressOf } from '../../../transit/progress';
import { revised } from '../../../transit/revised';
import { dismiss, type Kept } from '../useKept';

function nextStep(wording: Wording, itinerary: Itinerary, now: Minute) {
  const progress = progressOf(itinerary, now);
  const { step, at } = nextStepText(wording, itinerary, progress);
  // Once under way, a time after midnight is plainly tonight's.
  const daysAhead = progress.stage === 'before' ? dayOf(at) - dayOf(now) : 0;
  const key = (['stepAt', 'stepTomorrow'] as const)[daysAhead] ?? 'stepOn';
  return {
    text: wording.t(`journey.${key}`, { step, time: wording.time(at), date: wording.date(dayOf(at)) }),
    lineId: itinerary.rides[progress.index]?.leg.lineId,
  };
}

export const KeptCard = memo(({ kept, now }: { kept: Kept; now: Minute }) => {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const styles = useStyles();
  const navigation = useNavigation();
  const { query } = kept;
  const itinerary = useMemo(() => {
    const journey = revised(dataset, kept.query, kept.journey);
    return journey && itineraryOf(dataset, kept.query, journey);
  }, [dataset, kept]);

  const next = itinerary && nextStep(wording, itinerary, now);
  const hasChanged = !itinerary || !sameJourney(itinerary.journey, kept.journey);
  const route = dataset.hasEnds(query) ? wording.ends(query) : t('route.title');
  return (
    <View style={styles.card}>
      <Touch style={styles.body} onPress={() => navigation.navigate('RouteResult', kept)}>
        {next?.lineId !== undefined && <LineChip line={dataset.line(next.lineId)} />}
        <View style={styles.words}>
          {next && (
            <Text type="label" tabular>
              {next.text}
            </Text>
          )}
          {hasChanged && (
            <Text type="tag" ink="caution">
              {t('route.keptChanged')}
            </Text>
          )}
          <Text type="caption" ink="label">
            {dotted(route, next && t(dataset.estimated ? 'route.keptEstimated' : 'route.keptScheduled'))}
          </Text>
        </View>
      </Touch>
      <IconButton label={t('route.dismiss', { route })} glyph={faXmark} onPress={() => dismiss(kept)} />
    </View>
  );
});

const useStyles = themedStyles(colours => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.tint,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s + space.xs,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
}));
