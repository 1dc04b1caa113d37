import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { dotted } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import type { BoardRow } from '../../../transit/board';
import type { Day } from '../../../transit/clock';
import { dayText } from '../boardText';

interface Props {
  row: BoardRow;
  today: Day;
  opensBoard: boolean;
}

export const DayHeading = memo(({ row, today, opensBoard }: Props) => {
  const wording = useWording();
  const kind = useDataset().calendar.kindOf(row.serviceDay);
  const { note, caption } = dayText(wording, kind, row, today);
  return (
    <View style={[styles.heading, !opensBoard && styles.later]}>
      <Text type="caption" ink="quiet">
        {dotted(caption, opensBoard && wording.t('timetable.notLive'))}
      </Text>
      {note !== undefined && (
        <Text type="label" ink="caution">
          {note}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.s },
  later: { paddingTop: space.l },
});
