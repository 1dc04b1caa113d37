import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { themedStyles } from '../../theme';
import { KeyboardReady } from '../ui/Input';
import { useTapGuard } from '../ui/useTapGuard';
import { useWindowFocus } from './useWindowFocus';

interface Props {
  title: string;
  /** Called for the scrim, Android's back button and iOS's escape gesture. */
  onClose(): void;
  /** From 0 to 1, for content that makes its own entrance and exit. The scrim then follows it. */
  presence?: SharedValue<number>;
  /** Appears without a fade, for what the rider is about to type in. */
  instant?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A layer over the whole app, shown for as long as it is mounted, and kept above the keyboard. */
export function Overlay({ title, onClose, presence, instant, style, children }: Props) {
  const styles = useStyles();
  const { focused, onShow } = useWindowFocus();
  // A tap outside a field is how a rider puts the keyboard away, and must not cost them what they typed.
  const pressScrim = useTapGuard(() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose()));
  const fading = useAnimatedStyle(() => ({ opacity: presence?.get() ?? 1 }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() || presence || instant ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fading]} />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={pressScrim} />
          <KeyboardReady value={focused}>{children}</KeyboardReady>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: { backgroundColor: colours.scrim },
  fill: { flex: 1 },
}));
