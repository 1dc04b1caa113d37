import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../components/common';
import { Icon, RadioTile, Text } from '../../../components/ui';
import { tightText, timesText, transfersText } from '../../../i18n/journey';
import { space } from '../../../theme';
import type { Journey } from '../../../transit/journey';
import type { Departures } from '../hooks/useDepartures';

interface Props {
  journey: Journey;
  width: number;
  chosen: boolean;
  gone: boolean;
  name: ReturnType<Departures['nameOf']>;
  /** Where it is not the date asked for. */
  date?: string;
  onChoose(journey: Journey): void;
}

export const StripTile = memo(({ journey, width, chosen, gone, name, date, onChoose }: Props) => {
  const wording = useWording();
  const { t, time } = wording;
  const tight = tightText(wording, journey);
  const notes = [
    gone && t('route.gone'),
    name && t(`route.${name}`),
    date,
    transfersText(wording, journey),
  ].filter(Boolean);
  return (
    <RadioTile
      chosen={chosen}
      aria-label={[timesText(wording, journey), ...notes, tight].filter(Boolean).join(', ')}
      style={[styles.tile, { width: width - space.s }]}
      onPress={() => onChoose(journey)}
    >
      <Text type="value" ink={chosen ? 'accent' : gone ? 'quiet' : 'text'} tabular>
        {time(journey.depart)}
      </Text>
      <Text type="caption" ink={chosen ? 'accent' : 'label'} tabular>{`→ ${time(journey.arrive)}`}</Text>
      <Text type="caption" ink={name && !gone ? 'accent' : 'quiet'}>
        {notes[0]}
      </Text>
      {tight !== undefined && (
        <View style={styles.corner}>
          <Icon glyph={faTriangleExclamation} ink="caution" size={11} />
        </View>
      )}
    </RadioTile>
  );
});

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-start',
    marginLeft: space.s,
    paddingLeft: space.s,
    paddingVertical: space.xs,
  },
  corner: { position: 'absolute', top: space.s, right: space.s },
});
