import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, NumberDot, Row, Stack, Text, Touch, type Glyph } from '../../../components/ui';
import { size, space, themedStyles } from '../../../theme';

const ROWS = 3;

interface Props {
  number: number;
  label: string;
  value: string;
  /** The value is only a prompt. */
  empty?: boolean;
  extra?: ReactNode;
  glyph: Glyph;
  onPress(): void;
  /** Makes the tile a button of its own. */
  tileAction?: { label: string; onPress(): void };
}

export function FormRow({ number, label, value, empty, extra, glyph, onPress, tileAction }: Props) {
  const styles = useStyles();
  const tile = (
    <View style={styles.tile}>
      <IconTile glyph={glyph} />
    </View>
  );
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.rail, number > 1 && styles.laid]} />
        <NumberDot number={number} />
        <View style={[styles.rail, number < ROWS && styles.laid]} />
      </View>
      <Row fill style={[styles.body, number < ROWS && styles.divided]}>
        <Touch aria-label={`${label}: ${value}`} style={styles.field} onPress={onPress}>
          <Stack fill>
            <Text type="caption" ink="label">
              {label}
            </Text>
            <Row wrap style={styles.value}>
              <Text type="value" ink={empty ? 'quiet' : 'text'} tabular>
                {value}
              </Text>
              {extra}
            </Row>
          </Stack>
          {!tileAction && tile}
        </Touch>
        {tileAction && (
          <Touch aria-label={tileAction.label} onPress={tileAction.onPress}>
            {tile}
          </Touch>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  row: { flexDirection: 'row', gap: space.s + 2 },
  track: { alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  laid: { backgroundColor: colours.border },
  body: { gap: 0 },
  divided: { borderBottomWidth: 1, borderColor: colours.border },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 64, paddingVertical: space.s },
  value: { rowGap: 2 },
  tile: { width: size.target, alignItems: 'flex-end' },
}));
