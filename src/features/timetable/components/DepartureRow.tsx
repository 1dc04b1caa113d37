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

const columnsAt = (fontScale: number) => ({
  // Room for the longest countdown, so that nothing moves as one comes or goes.
  time: {
    minWidth: 72 * fontScale,
    minHeight: (typeScale.value.lineHeight + typeScale.tag.lineHeight) * fontScale,
  },
  // Where large text leaves less than this, which holds "Rangkasbitung", the train goes under its time.
  train: { flexBasis: Math.max(140, 105 * fontScale) },
});

export const DepartureRow = memo((props: Props) => {
  const { row, shift, countdown, hasLeft } = props;
  const styles = useStyles();
  const columns = columnsAt(PixelRatio.getFontScale());
  const wording = useWording();
  const time = wording.time(row.at);
  const { title, detail, spoken } = rowText(wording, row, props.isDirectionChosen);
  const ink = hasLeft ? 'quiet' : 'text';
  const mark = countdown ?? shift;
  const markInk = countdown ? 'accent' : 'caution';
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(time, shift, spoken, countdown)}
      style={[styles.row, props.first && styles.first, props.last && styles.last]}
    >
      <View style={[styles.time, columns.time]}>
        <Text type="value" ink={ink} tabular>
          {time}
        </Text>
        {mark !== undefined && (
          <Text type="tag" ink={hasLeft ? ink : markInk}>
            {mark}
          </Text>
        )}
      </View>
      <LineChip line={props.line} />
      <View style={[styles.train, columns.train]}>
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
  train: { flexGrow: 1, flexShrink: 1 },
}));
