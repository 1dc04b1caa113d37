import { StyleSheet } from 'react-native';
import { Badge, RadioTile, Row, Stack, Text } from '../../../components/ui';
import { optionText, type Voice } from '../../../i18n/journey';
import { space } from '../../../theme';
import type { Trips } from '../hooks/useTrips';

export function Options({ voice, trips }: { voice: Voice; trips: Trips }) {
  return (
    <Stack gap="s" role="radiogroup" aria-label={voice.t('route.options')}>
      {trips.journeys.map(journey => {
        const { kind, title, outline, gain } = optionText(voice, journey, trips.journeys[0]);
        const chosen = journey === trips.journey;
        return (
          <RadioTile key={kind} chosen={chosen} style={styles.option} onPress={() => trips.choose(kind)}>
            <Row spread wrap gap="xs">
              <Text type="label" ink={chosen ? 'accent' : 'text'}>
                {title}
              </Text>
              {gain !== undefined && <Badge tone="good" label={gain} />}
            </Row>
            <Text type="caption" ink="label" tabular>
              {outline}
            </Text>
          </RadioTile>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ option: { paddingHorizontal: space.m, paddingVertical: space.s } });
