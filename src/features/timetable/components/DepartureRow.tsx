import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import { LineChip, useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { dotted } from '../../../i18n/wording';
import { radius, space, themedStyles, typeScale } from '../../../theme';
import type { BoardRow } from '../../../transit/board';
import type { Line } from '../../../transit/model';
import { rowText } from '../boardText';

interface Props {
  row: BoardRow;
  line: Line;
  /** "+1 day". */
  shift?: string;
  countdown?: string;
  hasLeft: boolean;
  isDirectionChosen: boolean;
  first: boolean;
  last: boolean;
}

/** Every row has room for the longest countdown, so that nothing moves as one comes or goes. */
function roomForMark() {
  const scale = PixelRatio.getFontScale();
  return { minWidth: 72 * scale, minHeight: (typeScale.value.lineHeight + typeScale.tag.lineHeight) * scale };
}

export const DepartureRow = memo((props: Props) => {
  const { row, shift, countdown, hasLeft } = props;
  const styles = useStyles();
  const wording = useWording();
  const time = wording.time(row.at);
  const { title, detail, spoken } = rowText(wording, row, props.isDirectionChosen);
  const ink = hasLeft ? 'quiet' : 'text';
  const mark = countdown ?? shift;
  const markInk = hasLeft ? 'quiet' : countdown ? 'accent' : 'caution';
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(time, shift, spoken, countdown)}
      style={[styles.row, props.first && styles.first, props.last && styles.last]}
    >
      <View style={[styles.time, roomForMark()]}>
        <Text type="value" ink={ink} tabular>
          {time}
        </Text>
        {mark !== undefined && (
          <Text type="tag" ink={markInk}>
            {mark}
          </Text>
        )}
      </View>
      <LineChip line={props.line} />
      <View style={styles.train}>
        <Text type="label" ink={ink}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text type="caption" ink="label">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingHorizontal: space.s + space.xs,
    paddingVertical: space.s,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  time: { justifyContent: 'center' },
  // Where large text leaves less than this, the train goes under its time.
  train: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
