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

function markerRadius({ at, calls, isInterchange, oneWay }: Stop): number {
  if (isInterchange) return SIZES.interchange;
  return oneWay ? SIZES.oneWay : SIZES.stop + distance(at, calls[0].at);
}

/** A station's name, notes and chips. A lone line's chip caps its end; where lines meet, theirs follow the name. */
export function stationLabel(stop: Stop): string[] {
  const { at, side, lines, beyond, oneWay } = stop;
  const gap = markerRadius(stop) + SIZES.labelGap;
  const rows = nameRows(stop);
  if (stop.hasNamesake) rows.push(textRow(SYSTEMS[lines[0].mode], TYPES.note));
  if (oneWay) rows.push(...bilingualRows(onlyTowards(oneWay.towards)));
  if (lines.length > 1 && (beyond || stop.isInterchange)) rows.push(chipRow(lines));

  const label = stack(rows, at, side, gap);
  if (lines.length === 1 && beyond) label.push(chip(move(at, beyond, gap + SIZES.chip), lines[0]));
  return label;
}
