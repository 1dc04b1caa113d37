import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { floating, MOTION_MS, size, space, themedStyles } from '../../theme';
import { Button, Card, Icon, IconButton, Stack, Text } from '../ui';
import { closeToast, useToasts, type PendingToast } from './useToasts';
import { useWording } from './useWording';

const READING_MS = 3500;
const DECIDING_MS = 7000;
/** Older ones wait, and their time starts again when they come back into view. */
const SHOWN_AT_ONCE = 3;

function ToastCard({ toast }: { toast: PendingToast }) {
  const { text, tone = 'good', action, stays } = toast;
  const { t } = useWording();
  const styles = useStyles();
  const lifetime = action || tone === 'error' ? DECIDING_MS : READING_MS;
  useEffect(() => {
    if (toast.stays) return;
    const timer = setTimeout(() => closeToast(toast), lifetime);
    return () => clearTimeout(timer);
  }, [toast, lifetime]);

  function act() {
    closeToast(toast);
    action?.onPress();
  }
  const button = action && <Button look="link" label={action.label} accessibilityHint={text} onPress={act} />;

  return (
    <Card role="status" style={styles.toast}>
      <Icon glyph={tone === 'good' ? faCircleCheck : faCircleExclamation} ink={tone} size={18} />
      <Stack fill style={styles.words}>
        <Text type="label">{text}</Text>
        {stays && button}
      </Stack>
      {stays ? (
        <IconButton label={t('common.close')} glyph={faXmark} onPress={() => closeToast(toast)} />
      ) : (
        button
      )}
    </Card>
  );
}

function ToastCards() {
  const { toasts } = useToasts();
  return toasts.slice(-SHOWN_AT_ONCE).map(toast => <ToastCard key={toast.id} toast={toast} />);
}

// The library shows one toast at a time, so its one toast is the pile of ours.
const config: ToastConfig = { pile: () => <ToastCards /> };

/** Toasts rise above the tab bar, where a thumb can reach their action. */
export function Toasts() {
  const motion = { type: 'timing', duration: useReducedMotion() ? 0 : MOTION_MS } as const;
  const { toasts } = useToasts();
  useEffect(() => {
    if (toasts.length === 0) return Toast.hide();
    // A slip of the thumb must not take an Undo away.
    const swipeable = !toasts.some(toast => toast.action);
    Toast.show({ type: 'pile', autoHide: false, swipeable, onHide: () => toasts.forEach(closeToast) });
  }, [toasts]);

  return (
    <View style={[useStyles().stage, { bottom: useSafeAreaInsets().bottom + size.bar }]}>
      <Toast config={config} animationConfig={motion} position="bottom" bottomOffset={space.m} />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  // Ends at the tab bar, so that a toast on its way in takes no tap meant for a tab.
  stage: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: size.bar,
    marginTop: space.s,
    marginHorizontal: space.m,
    paddingVertical: space.xs,
  },
  words: { alignItems: 'flex-start', paddingVertical: space.xs },
}));
