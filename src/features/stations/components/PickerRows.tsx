import { memo } from 'react';
import { LineChip, StationChips } from '../../../components/common';
import { Row, Stack, Text, Touch } from '../../../components/ui';
import type { Wording } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { size, space, themedStyles } from '../../../theme';
import { stationNote, type HeadingItem, type StationItem } from '../pickerItems';

export function HeadingRow({ title, line }: HeadingItem) {
  return (
    <Row style={useStyles().heading}>
      {line && <LineChip line={line} />}
      <Text type="label" ink="label" role="heading">
        {title}
      </Text>
    </Row>
  );
}

interface Props extends StationItem {
  wording: Wording;
  onPick(id: string): void;
}

export const StationRow = memo(({ wording, onPick, ...item }: Props) => {
  const { station } = item;
  const note = stationNote(useDataset(), wording, item);
  return (
    <Touch
      aria-label={[station.name, note, ...station.lineIds.map(id => wording.line(id))].join(', ')}
      style={useStyles().row}
      onPress={() => onPick(station.id)}
    >
      <Stack fill>
        <Text type="value">{station.name}</Text>
        <Text type="caption" ink={item.insteadOf ? 'caution' : 'quiet'}>
          {note}
        </Text>
      </Stack>
      <StationChips station={station} />
    </Touch>
  );
});

const useStyles = themedStyles(colours => ({
  heading: { paddingHorizontal: space.m, paddingVertical: space.s, backgroundColor: colours.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.bar,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
