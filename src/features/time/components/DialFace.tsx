import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { Text } from '../../../components/ui';
import { fonts, useColours } from '../../../theme';
import { twoDigits } from '../../../transit/clock';

const RING = 26;
const NUMERAL_SIZE = 11;
/** From the dial's edge. The numerals lie inside the ring, where the knob never covers one. */
const NUMERAL_DEPTH = RING + 10;

interface Scale {
  steps: number;
  markEvery: number;
  width: number;
}

function pointAt(step: number, depth: number, { steps, width }: Scale) {
  const [angle, radius] = [(step / steps) * 2 * Math.PI, width / 2 - depth];
  return { x: width / 2 + radius * Math.sin(angle), y: width / 2 - radius * Math.cos(angle) };
}

/** Drawn once: a turn moves only the knob. */
const Ring = memo((scale: Scale) => {
  const { steps, markEvery, width } = scale;
  const colours = useColours();
  const numerals = Array.from({ length: steps / markEvery }, (_, i) => i * markEvery);
  return (
    <Svg width={width} height={width}>
      <Circle
        cx={width / 2}
        cy={width / 2}
        r={(width - RING) / 2}
        fill="none"
        stroke={colours.page}
        strokeWidth={RING}
      />
      {numerals.map(step => (
        <SvgText
          key={step}
          {...pointAt(step, NUMERAL_DEPTH, scale)}
          dy={NUMERAL_SIZE / 3}
          textAnchor="middle"
          fontFamily={fonts.medium}
          fontSize={NUMERAL_SIZE}
          fill={colours.quiet}
        >
          {step}
        </SvgText>
      ))}
    </Svg>
  );
});

/** A picture of fixed size, so its figures do not follow the text size. The sheet's button says the time too. */
export function DialFace({ value, ...scale }: Scale & { value: number }) {
  const { x, y } = pointAt(value, RING / 2, scale);
  const knob = { left: x - RING / 2, top: y - RING / 2, backgroundColor: useColours().filled };
  const figure = (fontSize: number) => ({ fontSize, lineHeight: Math.ceil(1.25 * fontSize) });
  return (
    <>
      <Ring {...scale} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <Text type="dial" tabular allowFontScaling={false} style={figure(Math.round(scale.width / 5.5))}>
          {twoDigits(value)}
        </Text>
      </View>
      <View style={[styles.knob, styles.centred, knob]}>
        <Text type="tag" ink="onFilled" allowFontScaling={false} style={figure(12)}>
          {value}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  knob: { position: 'absolute', width: RING, height: RING, borderRadius: RING / 2 },
});
