import type { Bilingual, Line } from '../../src/transit/model';
import { heading, move, type Point } from './geometry';
import { SIDES, type Side } from './layout';
import { TYPES, type Type } from './style';
import { text, type Anchor } from './svg';
import { chip } from './symbols';

export interface Row {
  height: number;
  draw(at: Point, anchor: Anchor): string;
}

const LEADING = 1.2;
const CHIP_RADIUS = 0.8;
const CHIP_PITCH = 1.85;
const CHIP_ROW = 2.1;

export const textRow = (words: string, type: Type): Row => ({
  height: type.size * LEADING,
  draw: (at, anchor) => text(words, at, type, anchor),
});

/** Indonesian over English. */
export const bilingualRows = (
  { id, en }: Bilingual,
  type: Type = TYPES.note,
  english: Type = TYPES.note,
): Row[] => [textRow(id, type), textRow(en, english)];

export const chipRow = (lines: Line[]): Row => ({
  height: CHIP_ROW,
  draw([x, y], anchor) {
    const span = (lines.length - 1) * CHIP_PITCH;
    const first = x + { start: CHIP_RADIUS, middle: -span / 2, end: -span - CHIP_RADIUS }[anchor];
    return lines.map((line, i) => chip([first + i * CHIP_PITCH, y], line, CHIP_RADIUS)).join('');
  },
});

/** Rows from the top down, `gap` away on one side of a point. East or west, the first is level with it. */
export function stack(rows: Row[], point: Point, side: Side, gap = 0): string[] {
  const [dx, dy] = SIDES[side];
  const [x, y] = move(point, heading([0, 0], SIDES[side]), gap);
  const heightOf = (count: number) => rows.slice(0, count).reduce((sum, row) => sum + row.height, 0);
  const top = y - [heightOf(rows.length), heightOf(1) / 2, 0][dy + 1];
  const anchor = (['end', 'middle', 'start'] as const)[dx + 1];
  return rows.map((row, i) => row.draw([x, top + heightOf(i) + row.height / 2], anchor));
}
