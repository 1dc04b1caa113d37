/** A path that is filled, or stroked if it has a `width`. */
export interface Shape {
  path: string;
  colour: string;
  width?: number;
}

/** Shapes are centred on 0,0 and measured in the dp of an adaptive icon, whose layers are this wide. */
export const LAYER = 108;
/** How much of a layer a launcher shows. */
export const FACE = 72;

const BLUE = '#1344FF';
const WHITE = '#FFFFFF';
const PALE = '#A9BDFF';

const circle = (radius: number) =>
  `M${-radius},0 A${radius},${radius} 0 0 1 ${radius},0 A${radius},${radius} 0 0 1 ${-radius},0 Z`;

/** Two rail lines that meet at an interchange, and so make an S. */
export const mark: Shape[] = [
  { path: 'M14,-19.5 H-7.5 A9.75,9.75 0 0 0 -7.5,0', colour: WHITE, width: 6.5 },
  { path: 'M-14,19.5 H7.5 A9.75,9.75 0 0 0 7.5,0', colour: PALE, width: 6.5 },
  { path: circle(6.25), colour: WHITE, width: 4.5 },
];

export const ground: Shape = {
  path: `M${-LAYER / 2},${-LAYER / 2} h${LAYER} v${LAYER} h${-LAYER} Z`,
  colour: BLUE,
};
export const monochrome = mark.map(shape => ({ ...shape, colour: WHITE }));
export const badge: Shape[] = [{ path: circle(FACE / 2), colour: BLUE }, ...mark];
