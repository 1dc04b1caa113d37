import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';

/** A time wider than this, in large text, leaves no room beside it for a station's name. */
const WIDEST_TIME_COLUMN = 64;

interface Props {
  /** Always laid out, shown or not: its width keeps the track straight. */
  time: string;
  /** The colours of the track above and below this row's middle. */
  above?: string;
  below?: string;
  /** Without one, the row lies between two stations. */
  marker?: 'major' | 'minor';
  children: ReactNode;
}

export function TimelineRow({ time, above, below, marker, children }: Props) {
  const styles = useStyles();
  const [cramped, setCramped] = useState(false);
  const clock = (
    <Text
      type="label"
      tabular
      ink={marker === 'major' ? 'text' : 'quiet'}
      style={[styles.time, !marker && styles.unseen]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > WIDEST_TIME_COLUMN && setCramped(true)}
    >
      {time}
    </Text>
  );
  return (
    <View aria-hidden={!marker} style={styles.row}>
      {!cramped && clock}
      <View style={styles.track}>
        <View style={[styles.rail, { backgroundColor: above }]} />
        {marker && <View style={[styles.marker, styles[marker], { borderColor: below ?? above }]} />}
        {marker && <View style={[styles.rail, { backgroundColor: below }]} />}
      </View>
      <View style={styles.content}>
        {cramped && marker && clock}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.s },
  time: { flexShrink: 0, alignSelf: 'center' },
  unseen: { opacity: 0 },
  track: { width: 16, alignItems: 'center' },
  rail: { flex: 1, width: 4 },
  marker: { marginVertical: -1, borderRadius: radius.pill, backgroundColor: colours.card },
  major: { width: 16, height: 16, borderWidth: 4 },
  minor: { width: 10, height: 10, borderWidth: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
    rowGap: 2,
  },
}));
