import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useDataset } from '../../store/useDataset';
import { inkOn, size } from '../../theme';
import type { Line, Station } from '../../transit/model';
import { Row, Text } from '../ui';

/** Always with its letters, since several lines share a hue. Text beside it names the line aloud. */
export const LineChip = memo(({ line }: { line: Line }) => (
  <View aria-hidden style={styles.chip}>
    {/* Yoga takes an absolute child's percentages from the room offered to its parent, so a view gives them a box. */}
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Rect width="100%" height="100%" rx={size.chip / 2} fill={line.colour} />
      </Svg>
    </View>
    <Text type="tag" style={{ color: inkOn(line.colour) }}>
      {line.code}
    </Text>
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
});
