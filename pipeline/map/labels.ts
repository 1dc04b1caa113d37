import type { Stop } from './diagram';
import { distance, move } from './geometry';
import { bilingualRows, chipRow, stack, textRow } from './rows';
import { SIZES, TYPES } from './style';
import { chip } from './symbols';
import { onlyTowards, SYSTEMS } from './words';

const LONGEST_UNBROKEN = 9;

/** Above or below a line, a long name breaks before its last word to leave its neighbours room. */
function nameRows({ name, side, isInterchange, beyond }: Stop) {
  const breaks = (side === 'n' || side === 's') && name.length > LONGEST_UNBROKEN;
  const type = isInterchange || beyond ? TYPES.major : TYPES.name;
  return (breaks ? name.split(/ (?=\S+$)/) : [name]).map(words => textRow(words, type));
}

/** From the middle of a marker to its label. A slanting line needs more, as it leans towards the text. */
function gapOf({ at, calls, isInterchange, oneWay }: Stop): number {
  const spread = distance(at, calls[0].at);
  if (isInterchange) return spread + SIZES.interchange + SIZES.labelGap;
  const radius = spread + (oneWay ? SIZES.oneWay : SIZES.stop);
  const slants = calls[0].ways[0].heading.every(part => Math.abs(part) > 0.5);
  return radius + (slants ? SIZES.slantGap : SIZES.labelGap);
}

/** A station's name and notes. Chips go on the far side of an interchange's name, and cap any other end of a line. */
export function stationLabel(stop: Stop): string[] {
  const { at, side, lines, beyond, oneWay } = stop;
  const rows = nameRows(stop);
  if (stop.hasNamesake) rows.push(textRow(SYSTEMS[lines[0].mode], TYPES.note));
  if (oneWay) rows.push(...bilingualRows(onlyTowards(oneWay.towards)));
  if (stop.isInterchange) rows.splice(side.startsWith('n') ? 0 : rows.length, 0, chipRow(lines));

  const gap = gapOf(stop);
  const label = stack(rows, at, side, gap);
  if (!beyond || stop.isInterchange) return label;
  const cap = move(at, beyond, gap + SIZES.chip);
  return [...label, ...lines.map((line, i) => chip(move(cap, beyond, i * SIZES.chipPitch), line))];
}
