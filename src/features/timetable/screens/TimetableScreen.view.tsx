import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { Card, Chip, EmptyState, Icon, Row, Text, Touch } from '../../../components/ui';
import { space } from '../../../theme';
import { clockText, type Minute, type When } from '../../../transit/clock';
import type { Station } from '../../../transit/model';
import { whenText } from '../../time';
import { Board } from '../components/Board';

interface Props {
  station?: Station;
  when: When;
  now: Minute;
  onEdit(field: 'station' | 'when'): void;
}

export function TimetableView({ station, when, now, onEdit }: Props) {
  const wording = useWording();
  const { t } = wording;
  const at = when === 'now' ? now : when;
  const name = station ? wording.station(station.id) : t('stations.choose');
  const time = whenText(wording, when, now);

  const form = (
    <Card style={styles.form}>
      <Row spread wrap>
        <Touch
          aria-label={`${t('timetable.station')}: ${name}`}
          style={styles.station}
          onPress={() => onEdit('station')}
        >
          <Text type="caption" ink="label">
            {t('timetable.station')}
          </Text>
          <Row>
            <Text type="value" ink={station ? 'text' : 'quiet'}>
              {name}
            </Text>
            <Icon glyph={faChevronDown} size={12} />
          </Row>
        </Touch>
        <Chip
          label={clockText(at)}
          aria-label={t('timetable.from', { time })}
          leading={<Icon glyph={faClock} size={14} />}
          onPress={() => onEdit('when')}
        />
      </Row>
    </Card>
  );

  if (station) {
    return <Board form={form} wording={wording} station={station} when={when} at={at} time={time} />;
  }
  return (
    <Page>
      {form}
      <EmptyState
        glyph={faClock}
        title={t('timetable.emptyTitle')}
        text={t('timetable.emptyText')}
        action={{ label: t('stations.choose'), onPress: () => onEdit('station') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { paddingVertical: space.s },
  station: { flexGrow: 1, flexShrink: 1 },
});
