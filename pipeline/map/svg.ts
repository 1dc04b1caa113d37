import { Resvg } from '@resvg/resvg-js';
import type { Point } from './geometry';
import { FONT, PIXELS_PER_CELL, type Type } from './style';

export type Anchor = 'start' | 'middle' | 'end';

const CAP_HEIGHT = 0.71;

export function element(tag: string, attributes: Record<string, string | number>, content = ''): string {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${pairs.join('')}>${content}</${tag}>`;
}

/** One row of text, with the middle of its capitals at `y`. */
export function text(words: string, [x, y]: Point, { size, weight, colour }: Type, anchor: Anchor): string {
  return element(
    'text',
    {
      x,
      y: y + (size * CAP_HEIGHT) / 2,
      fill: colour,
      'font-size': size,
      'font-weight': weight,
      'text-anchor': anchor,
    },
    words.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  );
}

/** A sheet of this many cells, with these shapes on it from the bottom up. */
export function sheet([width, height]: Point, shapes: string[]): Resvg {
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` };
  return new Resvg(element('svg', attributes, shapes.join('')), {
    font: FONT,
    fitTo: { mode: 'zoom', value: PIXELS_PER_CELL },
  });
}
