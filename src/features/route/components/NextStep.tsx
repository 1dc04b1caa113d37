import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { nextStepText } from '../../../i18n/journey';
import { dotted } from '../../../i18n/wording';
import { radius, space, themedStyles } from '../../../theme';
import { clockText } from '../../../transit/clock';
import { progressOf } from '../../../transit/progress';
import type { Result } from '../result';

export function NextStep({ itinerary, now }: Pick<Result, 'itinerary' | 'now'>) {
  const wording = useWording();
  const { t } = wording;
  const progress = progressOf(itinerary, now);
  const { step, at, detail } = nextStepText(wording, itinerary, progress);
  return (
    <View accessible style={useStyles().card}>
      <Text type="caption" ink="onFilled" tabular>
        {dotted(clockText(now), t(wording.roughly ? 'journey.byEstimate' : 'journey.byTimetable'))}
      </Text>
      <Text type="heading" ink="onFilled" role="heading">
        {at < now
          ? t('journey.stepAt', { step, time: wording.time(at) })
          : `${step} ${wording.countdown(at - now)}`}
      </Text>
      {detail !== undefined && <Text ink="onFilled">{detail}</Text>}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: { gap: 2, padding: space.s + space.xs, borderRadius: radius.card, backgroundColor: colours.filled },
}));
