import { Badge, Row, Stack, Text, Touch } from '../../../components/ui';
import { optionText, type Voice } from '../../../i18n/journey';
import { radius, space, themedStyles } from '../../../theme';
import type { Trips } from '../hooks/useTrips';

export function Options({ voice, trips }: { voice: Voice; trips: Trips }) {
  const styles = useStyles();
  return (
    <Stack gap="s" role="radiogroup" aria-label={voice.t('route.options')}>
      {trips.journeys.map(journey => {
        const { kind, title, outline, gain } = optionText(voice, journey, trips.journeys[0]);
        const chosen = journey === trips.journey;
        return (
          <Touch
            key={kind}
            role="radio"
            aria-checked={chosen}
            style={[styles.option, chosen && styles.chosen]}
            onPress={() => trips.choose(kind)}
          >
            <Row spread wrap gap="xs">
              <Text type="label" ink={chosen ? 'accent' : 'text'}>
                {title}
              </Text>
              {gain !== undefined && <Badge tone="good" label={gain} />}
            </Row>
            <Text type="caption" ink="label" tabular>
              {outline}
            </Text>
          </Touch>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  option: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
