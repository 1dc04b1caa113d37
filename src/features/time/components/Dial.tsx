import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useWording } from '../../../components/common';
import { DOUBLE_TAP_MS, IconButton, Row, Text } from '../../../components/ui';
import { services } from '../../../services';
import { size } from '../../../theme';
import { DialFace } from './DialFace';

/** Near the centre a small slip is a large turn, so touches within this share of the width are ignored. */
const DEAD_ZONE = 0.15;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  steps: number;
  markEvery: number;
  width: number;
  /** A finger came down on a value. */
  onPoint(value: number): void;
  /** The finger slid on to a value. */
  onSlide(value: number): void;
  onStep(by: 1 | -1): void;
}

/** A gesture does not pass through `Touch`, so the dial sits out the double tap that may have opened it. */
function useIsNew(): boolean {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
}

export function Dial({ label, onPoint, onSlide, onStep, ...face }: Props) {
  const { value, steps, width } = face;
  const { t } = useWording();
  const isNew = useIsNew();

  function step(by: 1 | -1) {
    services().haptics.tick();
    onStep(by);
  }
  function follow(touch: { x: number; y: number }, onTurn: (value: number) => void) {
    const [right, up] = [touch.x - width / 2, width / 2 - touch.y];
    const next = (Math.round((Math.atan2(right, up) / (2 * Math.PI)) * steps) + steps) % steps;
    if (next === value || Math.hypot(right, up) <= DEAD_ZONE * width) return;
    services().haptics.tick();
    onTurn(next);
  }
  const drag = usePanGesture({
    enabled: !isNew,
    minDistance: 0,
    runOnJS: true,
    onBegin: touch => follow(touch, onPoint),
    onUpdate: touch => follow(touch, onSlide),
  });

  return (
    <View style={styles.dial}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          // VoiceOver cannot turn a control whose `role` is "slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={steps - 1}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={event => step(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
          style={isNew && styles.untouchable}
        >
          <DialFace {...face} />
        </View>
      </GestureDetector>
      <Row gap="xs">
        <IconButton
          label={t('time.less', { unit: label })}
          glyph={faMinus}
          ink="accent"
          style={styles.step}
          onPress={() => step(-1)}
        />
        <Text type="caption" ink="label" aria-hidden>
          {label}
        </Text>
        <IconButton
          label={t('time.more', { unit: label })}
          glyph={faPlus}
          ink="accent"
          style={styles.step}
          onPress={() => step(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  untouchable: { pointerEvents: 'none' },
  step: { width: size.target, height: size.target },
});
