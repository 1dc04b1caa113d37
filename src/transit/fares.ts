import { dayTypeOf } from './calendar';
import { sinceMidnight, type Day } from './clock';
import type { Dataset } from './dataset/open';
import type { DistancePrices, Tariff } from './dataset/tariffs';
import type { Journey, Leg } from './journey';
import type { Mode } from './model';
import { oncePer } from './once';
import { shortestTo, UNREACHABLE, type Vertex } from './shortest';

/** What is paid between tapping in and tapping out. */
export interface Charge {
  mode: Mode;
  fromId: string;
  toId: string;
  tariff?: Tariff;
  /** Missing where a station has no tariff yet. */
  rupiah?: number;
  /** Set where the hour changes the price. */
  peak?: boolean;
}

const verticesOf = oncePer(({ track }: DistancePrices) => {
  const vertices = new Map<string, Vertex>();
  function vertexOf(id: string): Vertex {
    const vertex = vertices.get(id) ?? { index: vertices.size, approaches: [] };
    vertices.set(id, vertex);
    return vertex;
  }
  track.forEach(({ stationIds, metres }) => {
    const run = stationIds.map(vertexOf);
    metres.forEach((length, i) => {
      run[i].approaches.push({ from: run[i + 1], length });
      run[i + 1].approaches.push({ from: run[i], length });
    });
  });
  return vertices;
});

function metresByTrack(prices: DistancePrices, fromId: string, toId: string): number {
  const vertices = verticesOf(prices);
  const from = vertices.get(fromId);
  const to = vertices.get(toId);
  return from && to ? shortestTo(to, vertices.size)[from.index] : UNREACHABLE;
}

function priceBetween(prices: Tariff['prices'], fromId: string, toId: string): number | undefined {
  if (prices.by === 'table') {
    const from = prices.stationIds.indexOf(fromId);
    const to = prices.stationIds.indexOf(toId);
    return prices.rows[Math.max(from, to)]?.[Math.min(from, to)];
  }
  const metres = metresByTrack(prices, fromId, toId);
  if (metres === UNREACHABLE) return undefined;
  const { first, further, cheaperPairs } = prices;
  const isCheaper = cheaperPairs.some(pair => pair.includes(fromId) && pair.includes(toId));
  const bands = Math.ceil((metres - first.metres) / further.metres) - Number(isCheaper);
  return first.rupiah + further.rupiah * Math.max(0, bands);
}

function chargeFor(dataset: Dataset, serviceDay: Day, { lineId, fromId, depart }: Leg, toId: string): Charge {
  const { mode } = dataset.line(lineId);
  const tariff = dataset.file.tariffs.find(each => each.mode === mode);
  const rupiah = tariff && priceBetween(tariff.prices, fromId, toId);
  const charge = { mode, fromId, toId, tariff, rupiah };
  if (!tariff?.offPeak || (rupiah ?? 0) <= tariff.offPeak.cap) return charge;
  const peak =
    dayTypeOf(dataset.calendar.kindOf(serviceDay), mode) === 'weekday' &&
    tariff.offPeak.peakHours.includes(Math.floor(sinceMidnight(depart) / 60));
  return { ...charge, peak, rupiah: peak ? rupiah : tariff.offPeak.cap };
}

/** One for each stretch of a journey. A walk to another station ends a stretch. */
export function chargesOf(dataset: Dataset, { legs, serviceDay }: Journey): Charge[] {
  const charges: Charge[] = [];
  for (let first = 0, last = 0; last < legs.length; last++) {
    if (legs[last].toId === legs[last + 1]?.fromId) continue;
    charges.push(chargeFor(dataset, serviceDay, legs[first], legs[last].toId));
    first = last + 1;
  }
  return charges;
}

/** Nothing unless every charge is known. */
export const totalOf = (charges: Charge[]): number | undefined =>
  charges.every(charge => charge.rupiah !== undefined)
    ? charges.reduce((total, { rupiah = 0 }) => total + rupiah, 0)
    : undefined;
