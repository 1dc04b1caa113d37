import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Row } from '../../../components/ui';
import { MOTION_MS, radius, space, themedStyles } from '../../../theme';

/** How far a finger travels before it counts as a swipe, or as a scroll. */
const SLOP = 12;
/** The share of the screen's width that a swipe must cover. */
const FAR_ENOUGH = 0.35;

interface Props {
  /** The row slides back if it is still there afterwards. */
  onSwiped(): Promise<void>;
  /** Told when a touch has become a swipe, so that its end is not also taken for a tap. */
  onStart(): void;
  children: ReactNode;
}

export function SwipeAway({ onSwiped, onStart, children }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const finish = () => onSwiped().then(() => offset.set(withTiming(0, { duration: MOTION_MS })));

  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => scheduleOnRN(onStart),
    onUpdate: event => offset.set(event.translationX),
    onDeactivate: ({ translationX, canceled }) => {
      const away = !canceled && Math.abs(translationX) > FAR_ENOUGH * width;
      offset.set(
        withTiming(away ? Math.sign(translationX) * width : 0, { duration: MOTION_MS }, () => {
          if (away) scheduleOnRN(finish);
        }),
      );
    },
  });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.slot}>
      <Row spread style={[StyleSheet.absoluteFill, styles.behind]}>
        <Icon glyph={faTrash} ink="error" size={20} />
        <Icon glyph={faTrash} ink="error" size={20} />
      </Row>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, sliding]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  slot: { overflow: 'hidden', borderRadius: radius.card },
  behind: {
    margin: 1,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colours.errorGround,
  },
  front: { borderRadius: radius.card, backgroundColor: colours.card },
}));
