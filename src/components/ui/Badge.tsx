import { StyleSheet } from 'react-native';
import { radius, space, tones, useColours, type Tone } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Badge({ label, tone = 'neutral', glyph }: Props) {
  const { ink, ground } = tones[tone];
  const box = [styles.badge, { backgroundColor: useColours()[ground] }];
  const text = (
    <Text type="tag" ink={ink} style={!glyph && box}>
      {label}
    </Text>
  );
  if (!glyph) return text;
  return (
    <Row gap="xs" style={box}>
      <Icon glyph={glyph} ink={ink} size={12} />
      {text}
    </Row>
  );
}

export function NumberDot({ number }: { number: number }) {
  return (
    <Text type="tag" ink="onFilled" centred style={[styles.dot, { backgroundColor: useColours().filled }]}>
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  dot: {
    minWidth: 22,
    paddingVertical: 3,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    flexShrink: 0,
  },
});
