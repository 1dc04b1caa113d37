import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton, Row, Text } from '../../../components/ui';
import { services } from '../../../services';
import { twoDigits } from '../../../transit/clock';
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
  onChange(value: number): void;
}

export function Dial({ label, onChange, ...face }: Props) {
  const { value, steps, width } = face;
  const { t } = useTranslation();

  function turnTo(step: number) {
    const next = (step + steps) % steps;
    if (next === value) return;
    services().haptics.tick();
    onChange(next);
  }
  function follow(touch: { x: number; y: number }) {
    const [right, up] = [touch.x - width / 2, width / 2 - touch.y];
    if (Math.hypot(right, up) > DEAD_ZONE * width) {
      turnTo(Math.round((Math.atan2(right, up) / (2 * Math.PI)) * steps));
    }
  }
  const drag = usePanGesture({ minDistance: 0, runOnJS: true, onBegin: follow, onUpdate: follow });

  return (
    <View style={{ width }}>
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
          onAccessibilityAction={event =>
            turnTo(value + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
          }
        >
          <DialFace {...face} />
          <View style={[StyleSheet.absoluteFill, styles.centre]}>
            <Text type="dial" tabular>
              {twoDigits(value)}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <Text type="caption" ink="label" centred aria-hidden>
        {label}
      </Text>
      <Row style={styles.centre}>
        <IconButton
          label={t('time.less', { unit: label })}
          glyph={faMinus}
          ink="accent"
          onPress={() => turnTo(value - 1)}
        />
        <IconButton
          label={t('time.more', { unit: label })}
          glyph={faPlus}
          ink="accent"
          onPress={() => turnTo(value + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
