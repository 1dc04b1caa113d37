import { memo } from 'react';
import { LineChip } from '../../../components/common';
import { Row, Stack, Text } from '../../../components/ui';
import { dotted, type Wording } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { radius, space, themedStyles } from '../../../theme';
import type { BoardRow } from '../../../transit/board';
import type { Day } from '../../../transit/clock';

interface Props {
  wording: Wording;
  row: BoardRow;
  askedDay: Day;
  first: boolean;
  last: boolean;
}

export const DepartureRow = memo(({ wording, row, askedDay, first, last }: Props) => {
  const styles = useStyles();
  const { t } = wording;
  const dataset = useDataset();
  const time = wording.time(row.at);
  const mark = wording.dayShift(row.at, askedDay);
  const sign = wording.sign(row);
  const direction = [
    wording.towards(row.direction),
    row.trainNo && t('common.trainNo', { number: row.trainNo }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={dotted(time, mark, wording.line(row.lineId), t('journey.trainTo', { sign }), direction)}
      style={[styles.row, first && styles.first, last && styles.last]}
    >
      <Text type="value" tabular>
        {time}
        {mark !== undefined && <Text type="tag" ink="caution">{`\n${mark}`}</Text>}
      </Text>
      <LineChip line={dataset.line(row.lineId)} />
      <Stack style={styles.train}>
        <Text type="value">{sign}</Text>
        <Text type="caption" ink="quiet">
          {direction}
        </Text>
      </Stack>
    </Row>
  );
});

const useStyles = themedStyles(colours => ({
  row: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  // Where large text leaves less than this, the train goes under its time.
  train: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
