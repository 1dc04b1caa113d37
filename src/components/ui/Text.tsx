import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, useColours, type Colours } from '../../theme';

interface Props extends TextProps {
  type?: keyof typeof typeScale;
  ink?: keyof Colours;
  centred?: boolean;
  /** Digits of equal width, so that times line up. */
  tabular?: boolean;
}

export function Text({ type = 'body', ink = 'text', centred, tabular, style, ...props }: Props) {
  const color = useColours()[ink];
  return (
    <NativeText
      style={[
        styles.wrapping,
        types[type],
        { color },
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const types = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
