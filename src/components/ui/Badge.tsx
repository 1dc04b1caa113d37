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
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColours()[ground] }]}>
      {glyph && <Icon glyph={glyph} ink={ink} size={12} />}
      <Text type="tag" ink={ink}>
        {label}
      </Text>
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
  badge: { maxWidth: '100%', paddingHorizontal: space.s, paddingVertical: 3, borderRadius: radius.badge },
  dot: {
    minWidth: 22,
    paddingVertical: 3,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    flexShrink: 0,
  },
});
