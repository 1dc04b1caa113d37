import Svg, { Circle, Text } from 'react-native-svg';
import { fonts, useColours } from '../../../theme';

const RING = 30;
const MARK_SIZE = 12;

interface Props {
  value: number;
  steps: number;
  markEvery: number;
  width: number;
}

export function DialFace({ value, steps, markEvery, width }: Props) {
  const colours = useColours();
  const centre = width / 2;
  const radius = centre - RING / 2;
  function pointAt(step: number) {
    const angle = (step / steps) * 2 * Math.PI;
    return { x: centre + radius * Math.sin(angle), y: centre - radius * Math.cos(angle) };
  }
  const knob = pointAt(value);
  const marks = Array.from({ length: steps / markEvery }, (_, i) => ({
    step: i * markEvery,
    ...pointAt(i * markEvery),
  })).filter(({ x, y }) => Math.hypot(x - knob.x, y - knob.y) > (RING + MARK_SIZE) / 2);
  return (
    <Svg width={width} height={width}>
      <Circle cx={centre} cy={centre} r={radius} fill="none" stroke={colours.page} strokeWidth={RING} />
      {marks.map(({ step, ...place }) => (
        <Text
          key={step}
          {...place}
          dy={MARK_SIZE / 3}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={MARK_SIZE}
          fill={colours.label}
        >
          {step}
        </Text>
      ))}
      <Circle cx={knob.x} cy={knob.y} r={RING / 2} fill={colours.filled} />
    </Svg>
  );
}
