import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../../theme';

interface Props {
  title: string;
  /** Called for the scrim, Android's back button and iOS's escape gesture. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A layer over the whole app, shown for as long as it is mounted, and kept above the keyboard. */
export function Overlay({ title, onClose, style, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  fill: { flex: 1 },
}));
