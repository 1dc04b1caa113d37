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
  /** From when a touch becomes a swipe until the row is at rest or touched again. The swipe's end is no tap. */
  swiping: boolean;
  onSwiping(swiping: boolean): void;
  children: ReactNode;
}

export function SwipeAway({ onSwiped, swiping, onSwiping, children }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  function slideTo(place: number, onArrival: () => void) {
    offset.set(withTiming(place, { duration: MOTION_MS }, arrived => arrived && scheduleOnRN(onArrival)));
  }
  const slideBack = () => slideTo(0, () => onSwiping(false));
  function release(distance: number) {
    if (Math.abs(distance) <= FAR_ENOUGH * width) slideBack();
    else slideTo(Math.sign(distance) * width, () => onSwiped().then(slideBack));
  }

  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onBegin: () => scheduleOnRN(onSwiping, false),
    onActivate: () => scheduleOnRN(onSwiping, true),
    onUpdate: event => offset.set(event.translationX),
    onDeactivate: ({ translationX, canceled }) => scheduleOnRN(release, canceled ? 0 : translationX),
  });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.slot}>
      {swiping && (
        <Row spread style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon glyph={faTrash} ink="error" size={20} />
          <Icon glyph={faTrash} ink="error" size={20} />
        </Row>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, sliding]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  slot: { marginTop: space.s + space.xs, overflow: 'hidden', borderRadius: radius.card },
  behind: {
    margin: 1,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colours.errorGround,
  },
  front: { borderRadius: radius.card, backgroundColor: colours.card },
}));
