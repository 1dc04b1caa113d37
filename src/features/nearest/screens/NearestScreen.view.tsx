import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { StationChips, useWording } from '../../../components/common';
import { Badge, Button, Card, EmptyState, Notice, Row, Stack, Text } from '../../../components/ui';
import type { LocationFailure, Locator } from '../../../services/location';
import { useDataset } from '../../../store/useDataset';
import { useColours } from '../../../theme';
import { NETWORK_REACH_METRES, type Nearby } from '../../../transit/nearest';

export function Locating() {
  const label = useWording().t('nearest.locating');
  return (
    <Stack fill gap="m" style={styles.middle}>
      <ActivityIndicator size="large" color={useColours().accent} aria-label={label} />
      <Text ink="label" centred>
        {label}
      </Text>
    </Stack>
  );
}

interface FailureProps {
  failure: LocationFailure;
  onRetry(): void;
  onOpenSettings: Locator['openSettings'];
}

export function Failure({ failure, onRetry, onOpenSettings }: FailureProps) {
  const { t } = useWording();
  const action =
    failure === 'noFix'
      ? undefined
      : { label: t('nearest.openSettings'), onPress: () => onOpenSettings(failure) };
  return (
    <>
      <EmptyState
        glyph={faLocationCrosshairs}
        title={t(`nearest.${failure}Title`)}
        text={t(`nearest.${failure}Text`)}
        action={action}
      />
      <Button label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

interface ResultsProps {
  nearby: Nearby[];
  onUseAsOrigin(stationId: string): void;
  onViewTimetable(stationId: string): void;
}

export function Results({ nearby, onUseAsOrigin, onViewTimetable }: ResultsProps) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const actions = [
    { label: t('nearest.useAsOrigin'), act: onUseAsOrigin },
    { label: t('nearest.viewTimetable'), act: onViewTimetable },
  ];
  return (
    <>
      {nearby.every(({ metres }) => metres > NETWORK_REACH_METRES) && <Notice text={t('nearest.outside')} />}
      {nearby
        .filter(({ stationId }) => dataset.findStation(stationId))
        .map(({ stationId, metres }, place) => (
          <Card key={stationId}>
            <Row spread wrap>
              <Row wrap style={styles.name}>
                <Text type={place === 0 ? 'title' : 'value'} role="heading">
                  {wording.station(stationId)}
                </Text>
                <StationChips station={dataset.station(stationId)} />
              </Row>
              <Badge tone={place === 0 ? 'accent' : 'neutral'} label={wording.distance(metres)} />
            </Row>
            <Row wrap>
              {actions.map(({ label, act }) => (
                <Button
                  key={label}
                  look="tinted"
                  style={styles.action}
                  label={label}
                  aria-label={`${label}: ${wording.station(stationId)}`}
                  onPress={() => act(stationId)}
                />
              ))}
            </Row>
          </Card>
        ))}
      <Text type="caption" ink="quiet" centred>
        {t('nearest.straightLine')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  name: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
