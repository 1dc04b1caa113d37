import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { floating, MOTION_MS, size, space, themedStyles } from '../../theme';
import { Button, Card, Icon, Stack, Text, type Action } from '../ui';

const READING_MS = 3500;
const DECIDING_MS = 7000;

interface Message {
  text: string;
  tone?: 'good' | 'error';
  action?: Action;
}

export function showToast(message: Message) {
  const visibilityTime = message.action || message.tone === 'error' ? DECIDING_MS : READING_MS;
  Toast.show({ type: 'card', props: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message.text);
}

function ToastCard({ text, tone = 'good', action }: Message) {
  function act() {
    Toast.hide();
    action?.onPress();
  }
  return (
    <Card role="status" style={useStyles().toast}>
      <Icon glyph={tone === 'good' ? faCircleCheck : faCircleExclamation} ink={tone} size={18} />
      <Stack fill>
        <Text type="label">{text}</Text>
      </Stack>
      {action && <Button look="link" label={action.label} onPress={act} />}
    </Card>
  );
}

const config: ToastConfig = { card: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

/** Toasts rise above the tab bar, where a thumb can reach their action. */
export function Toasts() {
  const motion = { type: 'timing', duration: useReducedMotion() ? 0 : MOTION_MS } as const;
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
    marginHorizontal: space.m,
    paddingVertical: space.xs,
  },
}));
