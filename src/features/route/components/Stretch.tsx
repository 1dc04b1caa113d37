import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Text, Touch } from '../../../components/ui';
import { radius, size, space, themedStyles, type Colours } from '../../../theme';
import { isLargeText, useTimeWidth } from '../hooks/useTimeWidth';

const RAIL_COLUMN = 28;
const DOT = { major: 14, minor: 8, now: 14 };
/** A station's row is a full target, which overlaps this much of what is above and below it. */
const OVERLAP = 8;
const DOT_CENTRE = size.target / 2 - OVERLAP;

interface Props {
  time: string;
  name: string;
  kind?: keyof typeof DOT;
  ink?: keyof Colours;
  dotColour: string;
  /** The line on to the next dot: a train's in its colour, or else a walk's. */
  rail?: { colour?: string };
  spoken?: string;
  tag?: string;
  onPress?(): void;
  children?: ReactNode;
}

/** A dot on the timeline with its time and name, and what lies between it and the next. */
export function Stretch({
  time,
  name,
  kind = 'major',
  ink,
  dotColour,
  rail,
  spoken,
  tag,
  onPress,
  children,
}: Props) {
  const { t } = useWording();
  const styles = useStyles();
  const timeWidth = useTimeWidth();
  const column = isLargeText(timeWidth) ? 0 : timeWidth;
  const margin = column + RAIL_COLUMN;
  const centre = { left: column + RAIL_COLUMN / 2 };
  const Box = onPress ? Touch : View;
  return (
    <View style={{ paddingLeft: margin }}>
      {rail && (
        <View style={[rail.colour ? [styles.rail, { backgroundColor: rail.colour }] : styles.path, centre]} />
      )}
      <View style={[styles[kind], centre, { borderColor: dotColour }]} />
      <Box
        accessible
        role={onPress ? 'button' : 'group'}
        aria-label={[time, spoken ?? name, tag].filter(Boolean).join(', ')}
        accessibilityHint={onPress && t('route.openTimetable')}
        style={[styles.row, { marginLeft: -margin, paddingLeft: margin }]}
        onPress={onPress}
      >
        <Text type={kind === 'now' ? 'tag' : 'label'} ink={ink} tabular style={column > 0 && styles.time}>
          {time}
        </Text>
        <Text type={kind === 'major' ? 'value' : 'label'} ink={ink}>
          {name}
        </Text>
        {tag ? (
          <Text type="tag" ink={ink} style={styles.tag}>
            {tag}
          </Text>
        ) : null}
      </Box>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colours => {
  const line = (width: number) =>
    ({ position: 'absolute', top: DOT_CENTRE, bottom: -DOT_CENTRE, width, marginLeft: -width / 2 }) as const;
  const dot = (width: number, borderWidth: number) =>
    ({
      position: 'absolute',
      top: DOT_CENTRE - width / 2,
      marginLeft: -width / 2,
      width,
      height: width,
      borderWidth,
      borderRadius: radius.pill,
      backgroundColor: colours.card,
    }) as const;
  return {
    rail: line(4),
    path: { ...line(2), borderWidth: 1, borderStyle: 'dashed', borderColor: colours.quiet },
    major: dot(DOT.major, 3),
    minor: dot(DOT.minor, 2),
    now: dot(DOT.now, DOT.now / 2),
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: space.s,
      marginVertical: -OVERLAP,
      paddingVertical: OVERLAP + 3,
    },
    time: { position: 'absolute', left: 0, top: size.target / 2 - 10, lineHeight: 20 },
    tag: {
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.badge,
      borderWidth: 1,
      borderColor: colours.quiet,
    },
  };
});
