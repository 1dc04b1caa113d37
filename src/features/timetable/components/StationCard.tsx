import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../../components/common';
import { Card, Chip, Icon, Text, Touch } from '../../../components/ui';
import { space } from '../../../theme';
import { clockText, type Minute, type When } from '../../../transit/clock';
import type { Station } from '../../../transit/model';
import { whenText } from '../../time';

export type Field = 'station' | 'when';

interface Props {
  station?: Station;
  when: When;
  now: Minute;
  onEdit(field: Field): void;
}

export const StationCard = memo(({ station, when, now, onEdit }: Props) => {
  const wording = useWording();
  const { t } = wording;
  const name = station ? wording.station(station.id) : t('stations.choose');
  return (
    <Card style={styles.card}>
      <Touch
        aria-label={`${t('timetable.station')}: ${name}`}
        style={styles.station}
        onPress={() => onEdit('station')}
      >
        <Text type="value" ink={station ? 'text' : 'quiet'}>
          {name}
        </Text>
        <Icon glyph={faChevronDown} size={12} />
      </Touch>
      <Chip
        label={clockText(when === 'now' ? now : when)}
        aria-label={t('timetable.from', { time: whenText(wording, when, now) })}
        selected={when !== 'now'}
        leading={<Icon glyph={faClock} size={14} />}
        onPress={() => onEdit('when')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    padding: space.xs,
    paddingLeft: space.s + space.xs,
  },
  station: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.s,
  },
});
