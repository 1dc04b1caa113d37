import { resolve } from 'node:path';
import { lightColours } from '../../src/theme/colours';

export const PIXELS_PER_CELL = 24;

export const FONT = {
  loadSystemFonts: false,
  defaultFontFamily: 'Pretendard Std',
  fontFiles: ['Medium', 'Bold'].map(weight =>
    resolve(__dirname, `../../src/assets/fonts/PretendardStd-${weight}.otf`),
  ),
};

export const COLOURS = {
  ground: lightColours.card,
  sea: '#E4F1FA',
  seaInk: '#3B6B8F',
  panel: '#F5F6F8',
  ink: lightColours.text,
  quiet: lightColours.quiet,
  brand: lightColours.accent,
};

/** In cells, as are the sizes of type. */
export const SIZES = {
  track: 0.7,
  /** Between the middles of two strokes that share track. */
  lane: 0.95,
  corner: 3,
  stop: 0.6,
  interchange: 1.15,
  oneWay: 0.9,
  chip: 1,
  chipPitch: 2.1,
  labelGap: 0.5,
  slantGap: 1.2,
};

export interface Type {
  size: number;
  weight: 500 | 700;
  colour: string;
}

export const TYPES = {
  title: { size: 3.4, weight: 700, colour: COLOURS.ink },
  subtitle: { size: 1.8, weight: 500, colour: COLOURS.quiet },
  brand: { size: 1.8, weight: 700, colour: COLOURS.brand },
  name: { size: 1.2, weight: 500, colour: COLOURS.ink },
  major: { size: 1.25, weight: 700, colour: COLOURS.ink },
  note: { size: 0.9, weight: 500, colour: COLOURS.quiet },
  sea: { size: 1.2, weight: 500, colour: COLOURS.seaInk },
} satisfies Record<string, Type>;
