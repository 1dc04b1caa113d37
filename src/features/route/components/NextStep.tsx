import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { footText, nextStepText } from '../../../i18n/journey';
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
  // After the first change, the timeline's own steps lie below the fold.
  const isAtLaterChange = progress.stage === 'onFoot' && progress.index > 1;
  const steps = isAtLaterChange ? footText(wording, itinerary, progress.index)?.steps : undefined;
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
      {steps?.map((line, i) => (
        <Text key={line} type="step" ink="onFilled">{`${i + 1}. ${line}`}</Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: { gap: 2, padding: space.s + space.xs, borderRadius: radius.card, backgroundColor: colours.filled },
}));
