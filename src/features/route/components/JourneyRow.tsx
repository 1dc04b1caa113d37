import { memo } from 'react';
import { View } from 'react-native';
import { LineChip, useWording } from '../../../components/common';
import { Text, Touch } from '../../../components/ui';
import { durationText, tightText, timesText, transfersText } from '../../../i18n/journey';
import { dotted } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { space, themedStyles } from '../../../theme';
import { chargesOf, totalOf } from '../../../transit/fares';
import type { Journey } from '../../../transit/journey';
import { lineIdsOf } from '../../../transit/trains';
import type { Departures } from '../hooks/useDepartures';

interface Props {
  journey: Journey;
  /** Above the first journey of a service day. */
  heading?: string;
  chosen: boolean;
  gone: boolean;
  name: ReturnType<Departures['nameOf']>;
  /** The fare that goes without saying. */
  usualFare?: number;
  onChoose(journey: Journey): void;
}

export const JourneyRow = memo(({ journey, heading, chosen, gone, name, usualFare, onChoose }: Props) => {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const styles = useStyles();
  const times = timesText(wording, journey);
  const fare = totalOf(chargesOf(dataset, journey));
  const facts = dotted(
    gone && t('route.gone'),
    durationText(wording, journey),
    fare !== undefined && fare !== usualFare && wording.rupiah(fare),
  );
  const tag = name && t(`route.${name}`);
  const tight = tightText(wording, journey);
  return (
    <>
      {heading !== undefined && (
        <Text type="tag" ink="label" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touch
        role="radio"
        aria-checked={chosen}
        aria-label={[times, tag, facts, transfersText(wording, journey), tight].filter(Boolean).join(', ')}
        style={[styles.row, chosen && styles.chosen]}
        onPress={() => onChoose(journey)}
      >
        <View style={styles.words}>
          <Text type="value" ink={chosen ? 'accent' : gone ? 'quiet' : 'text'} tabular>
            {times}
            {tag !== undefined && <Text type="tag" ink="accent">{`  ${tag}`}</Text>}
          </Text>
          <Text type="caption" ink="quiet">
            {facts}
            {tight !== undefined && <Text type="caption" ink="caution">{` · ${tight}`}</Text>}
          </Text>
        </View>
        {lineIdsOf(dataset, journey).map((id, i) => (
          <LineChip key={i} line={dataset.line(id)} />
        ))}
      </Touch>
    </>
  );
});

const useStyles = themedStyles(colours => ({
  heading: { paddingHorizontal: space.m, paddingVertical: space.s, backgroundColor: colours.page },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  chosen: { backgroundColor: colours.tint },
  words: { flexGrow: 1, flexBasis: '60%' },
}));
