import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { floating, MOTION_MS, size, space, themedStyles } from '../../theme';
import { Button, Card, Icon, Row, Stack, Text } from '../ui';
import { closeToast, useToasts, type PendingToast } from './useToasts';
import { useWording } from './useWording';

const READING_MS = 3500;
const DECIDING_MS = 7000;
/** Older ones wait, and their time starts again when they come back into view. */
const SHOWN_AT_ONCE = 3;
/** In dp at the usual text size. With less room, the button goes under the words. */
const LEAST_FOR_WORDS = 160;

function ToastCard({ toast }: { toast: PendingToast }) {
  const { text, tone = 'good', action, stays } = toast;
  const { t } = useWording();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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

  return (
    <Card role="status" style={styles.toast}>
      <Row style={[styles.words, stays ? styles.wholeLine : { flexBasis: LEAST_FOR_WORDS * fontScale }]}>
        <Icon glyph={tone === 'good' ? faCircleCheck : faCircleExclamation} ink={tone} size={18} />
        <Stack fill>
          <Text type="label">{text}</Text>
        </Stack>
      </Row>
      {stays && <Button look="link" label={t('common.close')} onPress={() => closeToast(toast)} />}
      {action && <Button look="link" label={action.label} accessibilityHint={text} onPress={act} />}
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
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    columnGap: space.m,
    alignSelf: 'stretch',
    minHeight: size.bar,
    marginTop: space.s,
    marginHorizontal: space.m,
    paddingVertical: space.xs,
  },
  wholeLine: { flexBasis: '100%' },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.s },
}));
