import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../components/common';
import { Icon, Text, Touch, type Glyph } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { radius, space, tones, useColours, type Tone } from '../../../theme';
import { isLastJourney, laterStart } from '../../../transit/choices';
import { shortCutMetres } from '../../../transit/nearby';
import { hasLeft, isUnderWay } from '../../../transit/progress';
import type { Result } from '../result';

function Hint({ text, tone, glyph, onPress }: { text: string; tone: Tone; glyph: Glyph; onPress?(): void }) {
  const colours = useColours();
  const { ink, ground } = tones[tone];
  const Box = onPress ? Touch : View;
  return (
    <Box
      style={[styles.hint, { backgroundColor: colours[ground], borderColor: colours.border }]}
      onPress={onPress}
    >
      <Icon glyph={glyph} ink={ink} size={14} />
      <Text type="label" ink={ink} style={styles.words}>
        {text}
      </Text>
      {onPress && <Icon glyph={faChevronRight} ink={ink} size={12} />}
    </Box>
  );
}

/** What may make a rider choose otherwise. */
export function Hints({ query, itinerary: { journey }, now, onChoose, onEditExtra }: Result) {
  const { t, time, distance } = useWording();
  const dataset = useDataset();
  const isAhead = !hasLeft(journey, now);
  const later = isAhead ? laterStart(dataset, query, journey) : undefined;
  const metres = shortCutMetres(dataset, journey);
  return (
    <>
      {isLastJourney(dataset, query, journey) && (
        <Hint tone="caution" glyph={faMoon} text={t('route.isLast')} />
      )}
      {metres !== undefined && (
        <Hint
          tone="good"
          glyph={faPersonWalking}
          text={t('route.shortCut', { distance: distance(metres) })}
        />
      )}
      {later && (
        <Hint
          tone="good"
          glyph={faMugHot}
          text={
            t('route.laterStart', { time: time(later.depart), arrive: time(later.arrive) }) +
            (isLastJourney(dataset, query, later) ? ` ${t('route.laterIsLast')}` : '')
          }
          onPress={() => onChoose(later)}
        />
      )}
      {query.extra > 0 && (
        <Hint
          tone="accent"
          glyph={faPersonWalking}
          text={t('route.extraInUse', { minutes: query.extra })}
          onPress={isUnderWay(journey, now) ? undefined : onEditExtra}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s + space.xs,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
