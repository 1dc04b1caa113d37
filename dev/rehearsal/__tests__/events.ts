import fc from 'fast-check';
import { linesOf, stationsOf } from '../../../pipeline/sources/stations';
import { asOnSunday, delayed, without } from './trains';
import { refusing } from './world';

export const SEED = Number(process.env.SEED ?? 1);

const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: 20_000 });
export const roll = sides => dice.pop() % sides;
const pick = items => items[roll(items.length)];
/** Goes round the kinds from a random one, so that in a year each operator meets them all. */
function inTurn(kinds) {
  const turns = {};
  return mode => {
    turns[mode] ??= roll(kinds.length);
    return kinds[turns[mode]++ % kinds.length](mode);
  };
}
const aLine = mode => ({ lineId: pick(linesOf(mode)).id });
const aStation = mode => ({ stationId: pick(stationsOf(mode).ids) });

/** Of the KRL boards or of a connection, for some days. */
export const aFault = inTurn([
  () => ({ days: 1 + roll(12), boards: without(aStation('KRL'), '14:00') }),
  () => ({ days: 1 + roll(12), boards: without({}, '21:00') }),
  () => ({ days: 1 + roll(3), boards: without(aStation('KRL')) }),
  () => ({ days: 1 + roll(2), boards: without({ ...aLine('KRL'), start: '06:20' }) }),
  () => ({ days: 1 + roll(5), boards: asOnSunday }),
  () => ({ days: 1, boards: delayed(aLine('KRL'), 1 + roll(9)) }),
  () => ({ days: 1 + roll(40), instead: refusing('/krl') }),
  () => ({ days: 1 + roll(2), instead: refusing('/', 503), isOutage: true }),
]);

/** In an open copy or the MRT's feed, until that is next written. */
export const aMisprint = inTurn([
  mode => without(aStation(mode), '14:00'),
  () => without({ start: '22:00' }),
  mode => without({ stationId: linesOf(mode)[0].stationIds[0] }, '21:00'),
]);

/** Each takes the place of the operator's last one, so trains also come back. */
export const aChange = inTurn([
  () => ({ kind: 'new times', shift: 1 + roll(9), cut: undefined }),
  mode => ({ kind: 'a lesser loss', cut: without({ ...aLine(mode), start: '06:00' }) }),
  mode => ({ kind: 'a grave loss', cut: without({ ...aLine(mode), start: '22:00' }) }),
  () => ({ kind: 'new times', shift: 1 + roll(9) }),
  mode =>
    mode === 'KRL'
      ? { kind: 'a grave loss', cut: without(pick([{ lineId: 'krl-tangerang' }, { stationId: 'krl-teb' }])) }
      : { kind: 'new times', cut: undefined },
]);
