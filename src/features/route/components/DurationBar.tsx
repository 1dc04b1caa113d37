import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { inkOn, radius, space, themedStyles } from '../../../theme';
import type { Itinerary } from '../../../transit/itinerary';
import { spansOf } from '../spans';

const GLYPHS = { walk: faPersonWalking, tight: faTriangleExclamation, wait: faClock };

/** The journey's time, split among its rides and what lies between them. */
export const DurationBar = memo(({ itinerary }: { itinerary: Itinerary }) => {
  const dataset = useDataset();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {spansOf(itinerary).map((span, i) => {
        if (span.kind !== 'ride') {
          return (
            <View key={i} style={[styles.span, styles[span.kind], { flexGrow: span.minutes }]}>
              <Icon glyph={GLYPHS[span.kind]} ink={span.kind === 'tight' ? 'caution' : 'label'} size={12} />
            </View>
          );
        }
        const { code, colour } = dataset.line(span.lineId);
        const paint = { flexGrow: span.minutes, backgroundColor: colour, color: inkOn(colour) };
        return (
          <Text key={i} type="tag" centred style={[styles.span, paint]}>
            {code}
          </Text>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  span: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3, paddingVertical: 2 },
  walk: { backgroundColor: colours.border },
  tight: { backgroundColor: colours.cautionFill },
  wait: { backgroundColor: colours.page },
}));
