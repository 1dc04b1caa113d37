import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NumberDot, Row, Stack, Text, Touch } from '../../../components/ui';
import { size, space, themedStyles } from '../../../theme';

const ROWS = 3;

interface Props {
  number: number;
  label: string;
  value: string;
  /** The value is only a prompt. */
  empty?: boolean;
  extra?: ReactNode;
  /** Without one, the row leaves room for the swap button. */
  tile?: ReactNode;
  onPress(): void;
}

export function FormRow({ number, label, value, empty, extra, tile, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touch aria-label={`${label}: ${value}`} style={styles.row} onPress={onPress}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.rail, number > 1 && styles.laid]} />
        <NumberDot number={number} />
        <View style={[styles.rail, number < ROWS && styles.laid]} />
      </View>
      <View style={[styles.body, number < ROWS && styles.divided, !tile && styles.besideSwap]}>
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
        {tile}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(colours => ({
  row: { flexDirection: 'row', gap: space.s + 2 },
  track: { alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  laid: { backgroundColor: colours.border },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingVertical: space.xs },
  divided: { borderBottomWidth: 1, borderColor: colours.border },
  besideSwap: { paddingRight: size.target },
  value: { rowGap: 2 },
}));
