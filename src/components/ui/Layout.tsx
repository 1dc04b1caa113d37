import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends Props {
  /** Goes on to another line where large text needs one. */
  wrap?: boolean;
  spread?: boolean;
}

export function Stack({ gap, fill, style, ...props }: Props) {
  return <View style={[gap && gaps[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 's', fill, wrap, spread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
