import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Icon, Text, Touch } from '../../../components/ui';
import { footText } from '../../../i18n/journey';
import { radius, space, themedStyles } from '../../../theme';
import { hasLeft, progressOf } from '../../../transit/progress';
import { isStillKept } from '../../kept';
import type { Result } from '../result';
import { OnwardTrains } from './OnwardTrains';

/** The change or walk before a journey's `index`th ride, or after its last. */
export function FootCard({ result, index }: { result: Result; index: number }) {
  const wording = useWording();
  const styles = useStyles();
  const { itinerary, now } = result;
  const foot = footText(wording, itinerary, index);
  if (!foot) return null;

  const connection = itinerary.rides[index]?.connection;
  const progress = progressOf(itinerary, now);
  const isHere = progress.stage === 'onFoot' && progress.index === index && itinerary.rides.length > 0;
  const mayBeLate = connection && hasLeft(itinerary.journey, now) && isStillKept(itinerary.journey, now);
  const offersMoreTime = connection?.tight && !mayBeLate;
  // Under way, the trains onward tell what missing this one costs.
  const ifMissed = !(mayBeLate && connection.ifMissed) && foot.ifMissed !== undefined && (
    <Text type="caption" ink="caution">
      {foot.ifMissed}
      {offersMoreTime && <Text type="tag" ink="accent">{` ${wording.t('route.moreTime')}\u00a0›`}</Text>}
    </Text>
  );

  return (
    <View style={[styles.card, isHere && styles.here]}>
      <View accessible style={styles.heading}>
        <Icon glyph={faPersonWalking} ink="text" size={13} />
        <Text type="label" style={styles.walk}>
          {foot.walk}
        </Text>
        {foot.wait !== undefined && (
          <Text type="tag" ink={connection?.tight ? 'caution' : 'label'}>
            {foot.wait}
          </Text>
        )}
      </View>
      {foot.steps.map((step, i) => (
        <View key={i} accessible style={styles.step}>
          {foot.steps.length > 1 && (
            <Text type="step" ink="label" tabular style={styles.number}>{`${i + 1}. `}</Text>
          )}
          <Text type="step" ink="label">
            {step}
          </Text>
        </View>
      ))}
      {offersMoreTime ? <Touch onPress={result.onEditExtra}>{ifMissed}</Touch> : ifMissed}
      {mayBeLate && <OnwardTrains result={result} index={index} />}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    marginVertical: 2,
    paddingHorizontal: space.s,
    paddingVertical: space.xs + 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.tint,
    backgroundColor: colours.tint,
  },
  here: { borderColor: colours.accent },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  step: { flexDirection: 'row' },
  number: { flexShrink: 0 },
  walk: { flexGrow: 1 },
}));
