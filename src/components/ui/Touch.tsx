import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '../../theme';
import { useTapGuard } from './useTapGuard';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** What a tap does, where `aria-label` does not tell. Once it changes, a double tap's second tap is dropped. */
  purpose?: string;
}

/** Whatever can be tapped: large enough for a thumb, dimmed while pressed, and safe from a stray second tap. */
export function Touch({ style, purpose, onPress, ...props }: TouchProps) {
  const press = useTapGuard(onPress, purpose ?? props['aria-label']);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
