import { memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useDataset } from '../../store/useDataset';
import { inkOn, size, typeScale } from '../../theme';
import type { Line, Station } from '../../transit/model';
import { Row } from '../ui';

// A browser does not stretch an SVG between its insets. Yoga does, and would get a percentage wrong: it takes an
// absolute child's from the room offered to the parent, not from the parent's size.
const WHOLE = Platform.select({ web: '100%' });

/** Always with its letters, since several lines share a hue. Text beside it names the line aloud. */
export const LineChip = memo(({ line }: { line: Line }) => (
  <View aria-hidden style={styles.chip}>
    <Svg style={StyleSheet.absoluteFill} width={WHOLE} height={WHOLE}>
      <Rect width="100%" height="100%" rx={size.chip / 2} fill={line.colour} />
    </Svg>
    <Text style={[styles.letters, { color: inkOn(line.colour) }]}>{line.code}</Text>
  </View>
));

export function StationChips({ station }: { station: Station }) {
  const dataset = useDataset();
  return (
    <Row gap="xs">
      {station.lineIds.map((id, i) => (
        <LineChip key={i} line={dataset.line(id)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.chip,
    minHeight: size.chip,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letters: typeScale.tag,
});
