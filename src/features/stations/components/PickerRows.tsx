import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { memo } from 'react';
import { View } from 'react-native';
import { LineChip, useWording } from '../../../components/common';
import { Icon, Row, Text, Touch } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { size, space, themedStyles } from '../../../theme';
import { stationNote, type HeadingItem, type StationItem } from '../pickerItems';

const INKS = { recent: 'label', line: 'label', place: 'accent', guesses: 'caution' } as const;

export const HeadingRow = memo(({ kind, title, line, note }: HeadingItem) => (
  <View style={useStyles().heading}>
    <Row>
      {line && <LineChip line={line} />}
      {kind === 'place' && <Icon glyph={faLocationDot} size={14} />}
      {kind === 'guesses' && <Icon glyph={faCircleQuestion} ink="caution" size={14} />}
      <Text type="label" ink={INKS[kind]} role="heading">
        {title}
      </Text>
    </Row>
    {note !== undefined && <Text ink="label">{note}</Text>}
  </View>
));

interface Props extends StationItem {
  onPick(stationId: string, placeName?: string): void;
}

export const StationRow = memo(({ onPick, ...item }: Props) => {
  const { station } = item;
  const styles = useStyles();
  const dataset = useDataset();
  const wording = useWording();
  const note = stationNote(dataset, wording, item);
  return (
    <Touch
      aria-label={[station.name, note, ...station.lineIds.map(wording.line)].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onPick(station.id, item.placeName)}
    >
      <View style={styles.words}>
        <Text type="value">{station.name}</Text>
        {note !== '' && (
          <Text type="caption" ink="quiet">
            {note}
          </Text>
        )}
      </View>
      {station.lineIds.map((id, i) => (
        <LineChip key={i} line={dataset.line(id)} />
      ))}
    </Touch>
  );
});

const useStyles = themedStyles(colours => ({
  heading: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colours.page,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.bar,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  words: { flex: 1 },
}));
