import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, typeScale, type Colours } from '../../theme';

interface Props extends TextProps {
  type?: keyof typeof typeScale;
  ink?: keyof Colours;
  centred?: boolean;
  /** Digits of equal width, so that times line up. */
  tabular?: boolean;
}

export function Text({ type = 'body', ink = 'text', centred, tabular, style, ...props }: Props) {
  return (
    <NativeText
      style={[types[type], useInks()[ink], centred && styles.centred, tabular && styles.tabular, style]}
      {...props}
    />
  );
}

const useInks = themedStyles(colours =>
  Object.fromEntries(Object.entries(colours).map(([ink, color]) => [ink, { color }])),
);
const WRAPPING = { flexShrink: 1, minWidth: 0 };
const types = StyleSheet.create(
  Object.fromEntries(Object.entries(typeScale).map(([type, font]) => [type, { ...font, ...WRAPPING }])),
);
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
