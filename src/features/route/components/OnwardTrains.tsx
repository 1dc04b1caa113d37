import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../components/common';
import { RadioTile, Text } from '../../../components/ui';
import { onwardText, otherWayText } from '../../../i18n/journey';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { afterMissing, onwardChoices } from '../../../transit/onward';
import type { Result } from '../result';

/** The next trains from a change, each with the arrival that it leads to. */
export function OnwardTrains({ result, index }: { result: Result; index: number }) {
  const wording = useWording();
  const { t, time } = wording;
  const dataset = useDataset();
  const { query, itinerary, now, onChoose } = result;
  const choices = onwardChoices(dataset, query, itinerary.journey, index, now);
  if (choices.length === 0) {
    return (
      <Text type="caption" ink="caution">
        {t(dataset.estimated ? 'route.noneExpected' : 'route.noneOnward')}
      </Text>
    );
  }

  const final = choices[choices.length - 1];
  const last = !dataset.estimated && !afterMissing(dataset, query, final.journey, index) ? final : undefined;
  return (
    <>
      <Text type="tag" style={styles.question}>
        {t('route.late')}
      </Text>
      <View role="radiogroup" aria-label={t('route.late')} style={styles.choices}>
        {choices.map(choice => {
          const { journey } = choice;
          const { depart } = journey.legs[index];
          const chosen = journey === itinerary.journey;
          const spoken = t('route.onwardSpoken', {
            next: onwardText(wording, choice, index),
            arrive: time(journey.arrive),
          });
          return (
            <RadioTile
              key={depart}
              chosen={chosen}
              aria-label={choice === last ? `${spoken}, ${t('route.last')}` : spoken}
              style={styles.choice}
              onPress={() => onChoose(journey)}
            >
              <Text type="label" ink={chosen ? 'accent' : 'text'} tabular>
                {time(depart)}
              </Text>
              <Text
                type="caption"
                ink={chosen ? 'accent' : 'label'}
                tabular
              >{`→ ${time(journey.arrive)}`}</Text>
              {choice.otherWay !== undefined && (
                <Text type="caption" ink="caution">
                  {otherWayText(wording, journey, choice.otherWay, index)}
                </Text>
              )}
              {choice === last && (
                <Text type="tag" ink="caution">
                  {t('route.last')}
                </Text>
              )}
            </RadioTile>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginBottom: 2 },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: space.xs + 1,
    paddingRight: 2,
    paddingVertical: space.xs,
  },
});
