import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Row, Stack, Text } from '../../../components/ui';
import type { JourneyText, Voice } from '../../../i18n/journey';
import { space } from '../../../theme';
import { serviceDayOf, type Minute } from '../../../transit/clock';
import type { Trips } from '../hooks/useTrips';
import { ShareBar } from './ShareBar';

interface Props {
  voice: Voice;
  text: JourneyText;
  trips: Trips;
  now: Minute;
}

export function SummaryCard({ voice, text, trips, now }: Props) {
  const { t } = voice;
  const { depart, arrive, serviceDay } = trips.journey;
  const [departMark, arriveMark] = [voice.mark(depart), voice.mark(arrive)];
  const mark = departMark ?? (arriveMark && t('route.arriveAt', { time: arriveMark }));
  return (
    <Card style={trips.byTrain && styles.stepped}>
      <Stack gap="s" accessible role="group" aria-label={`${text.sentence} ${text.facts}`}>
        <Stack>
          <Row spread wrap style={styles.close}>
            <Text type="title" tabular>
              {text.times}
            </Text>
            <Text type="value">{text.duration}</Text>
          </Row>
          <Row wrap style={styles.close}>
            {mark !== undefined && <Badge tone="caution" label={mark} />}
            <Text type="caption" ink="quiet">
              {text.facts}
            </Text>
          </Row>
        </Stack>
        <ShareBar parts={text.parts} />
      </Stack>
      {trips.byTrain && (
        <Row spread wrap style={styles.close}>
          <Button
            look="link"
            type="tag"
            label={`‹ ${t('route.earlier')}`}
            aria-label={t('route.earlier')}
            onPress={trips.showEarlier}
          />
          <Button
            look="link"
            type="tag"
            label={t(serviceDay === serviceDayOf(now) ? 'route.lastToday' : 'route.lastThatDay')}
            disabled={trips.isLast}
            onPress={trips.showLast}
          />
          <Button
            look="link"
            type="tag"
            label={`${t('route.later')} ›`}
            aria-label={t('route.later')}
            onPress={trips.showLater}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepped: { gap: space.xs, paddingBottom: space.xs },
  close: { rowGap: 2 },
});
