import { isOctilinear, type Point } from './geometry';

export const SIDES = {
  n: [0, -1],
  ne: [1, -1],
  e: [1, 0],
  se: [1, 1],
  s: [0, 1],
  sw: [-1, 1],
  w: [-1, 0],
  nw: [-1, -1],
} as const;
export type Side = keyof typeof SIDES;

type Spot = [x: number, y: number, label: Side];
/** Under two station ids with a space between: the corners on the way from the first to the second. */
type Bends = Record<string, Point[] | undefined>;

export interface Layout {
  size: Point;
  /** The top left corners of the title and the legend, and the bottom right corner of the credit. */
  title: Point;
  legend: Point;
  credit: Point;
  /** Where the bay's name goes. */
  bay: Point;
  /** From the left edge to the right, with the sea above it. */
  coast: Point[];
  stations: Record<string, Spot>;
  bends: Bends;
  walkBends: Bends;
  /** Under the station ids of a branch that few trains take: where the note that says so goes. */
  fewTrains: Record<string, Spot>;
}

export const layoutError = (advice: string) => new Error(`Edit data/mapLayout.ts: ${advice}`);

export const positionOf = ({ stations }: Layout, id: string): Point => [stations[id][0], stations[id][1]];

/** From one station to another by way of their bends, which may be listed in either direction. */
export function pathBetween(
  layout: Layout,
  table: 'bends' | 'walkBends',
  fromId: string,
  toId: string,
): Point[] {
  const key = `${fromId} ${toId}`;
  const bends = layout[table][key] ?? [...(layout[table][`${toId} ${fromId}`] ?? [])].reverse();
  const path = [positionOf(layout, fromId), ...bends, positionOf(layout, toId)];
  const askew = path.findIndex((point, i) => i > 0 && !isOctilinear(path[i - 1], point));
  if (askew > 0) {
    throw layoutError(
      `[${path[askew - 1]}] to [${path[askew]}] is not level, upright or at 45°. Move a station, or set '${key}' in "${table}".`,
    );
  }
  return path;
}
