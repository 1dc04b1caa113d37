import { inkOn } from '../../src/theme/contrast';
import type { Line } from '../../src/transit/model';
import { move, rounded, type Point } from './geometry';
import { COLOURS, SIZES } from './style';
import { element, text } from './svg';

const disc = ([cx, cy]: Point, r: number, fill: string) => element('circle', { cx, cy, r, fill });
const ring = (at: Point, radius: number, width: number, colour: string) =>
  disc(at, radius, colour) + disc(at, radius - width, COLOURS.ground);
const pen = (d: string, stroke: string, width: number, more = {}) =>
  element('path', {
    d,
    stroke,
    fill: 'none',
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...more,
  });

interface Track {
  path: Point[];
  shift?: number;
  fewTrains?: boolean;
}

/** The margin that parts a line from another system's where it passes over. */
export const casing = ({ path, shift }: Track): string =>
  pen(rounded(path, SIZES.corner, shift), COLOURS.ground, 2 * SIZES.lane - SIZES.track);

export function track({ path, shift, fewTrains }: Track, colour: string): string {
  const d = rounded(path, SIZES.corner, shift);
  return pen(d, colour, SIZES.track) + (fewTrains ? pen(d, COLOURS.ground, SIZES.track * 0.45) : '');
}

export const walk = (path: Point[]): string =>
  pen(rounded(path, SIZES.corner), COLOURS.ink, 0.3, { 'stroke-dasharray': '0 0.55' });

export const stopMarker = (at: Point, colour: string): string => ring(at, SIZES.stop, 0.25, colour);

export const interchangeMarker = (at: Point): string => ring(at, SIZES.interchange, 0.32, COLOURS.ink);

export function oneWayMarker(at: Point, heading: Point, colour: string): string {
  const across: Point = [-heading[1], heading[0]];
  const [tail, tip] = [move(at, heading, -0.48), move(at, heading, 0.48)];
  const arrow = `M${tail} L${tip} M${move(at, across, 0.42)} L${tip} L${move(at, across, -0.42)}`;
  return disc(at, SIZES.oneWay, colour) + pen(arrow, inkOn(colour), 0.2);
}

export const chip = (at: Point, { code, colour }: Line, radius = SIZES.chip): string =>
  disc(at, radius, colour) +
  text(
    code,
    at,
    { size: radius * (code.length > 1 ? 1 : 1.2), weight: 700, colour: inkOn(colour) },
    'middle',
  );
