import { View } from 'react-native';
import { Stack, Text, Touch } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the target, which a bare switch is too small to be. */
export function SwitchRow({ label, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touch role="switch" aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
      <Stack fill>
        <Text type="label">{label}</Text>
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(colours => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colours.quiet },
  on: { alignItems: 'flex-end', backgroundColor: colours.filled },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colours.onFilled },
}));
