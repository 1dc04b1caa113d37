/** In cells, with y growing downwards. */
export type Point = readonly [x: number, y: number];

export const move = ([x, y]: Point, [dx, dy]: Point, times = 1): Point => [x + dx * times, y + dy * times];
export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];

/** The unit vector from one point to another. */
export function heading(from: Point, to: Point): Point {
  const length = distance(from, to);
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** Level, upright or at 45°. */
export function isOctilinear(from: Point, to: Point): boolean {
  const eighths = Math.atan2(to[1] - from[1], to[0] - from[0]) / (Math.PI / 4);
  return distance(from, to) > 0 && Math.abs(eighths - Math.round(eighths)) < 1e-6;
}

/** The headings into and out of one of a path's points. They are the same at its ends. */
export function headingsAt(path: Point[], index: number): [into: Point, onward: Point] {
  const [into, onward] = [Math.max(index, 1), Math.min(index + 1, path.length - 1)];
  return [heading(path[into - 1], path[into]), heading(path[onward - 1], path[onward])];
}

/** The path that runs alongside, `gap` to the right. */
export function parallel(path: Point[], gap: number): Point[] {
  return path.map((point, i) => {
    const [into, onward] = headingsAt(path, i);
    const [dx, dy] = move(into, onward);
    return move(point, [-dy, dx], gap / (1 + dot(into, onward)));
  });
}

/** SVG path data with an arc at each corner. A `parallel` path's `gap` keeps its arcs concentric. */
export function rounded(path: Point[], radius: number, gap = 0): string {
  const steps = path.map((point, i) => {
    const [into, onward] = headingsAt(path, i);
    const turn = Math.atan2(into[0] * onward[1] - into[1] * onward[0], dot(into, onward));
    if (Math.abs(turn) < 1e-6) return `${point}`;
    const arc = radius - Math.sign(turn) * gap;
    const reach = arc * Math.tan(Math.abs(turn) / 2);
    return `${move(point, into, -reach)} A${arc},${arc} 0 0 ${Number(turn > 0)} ${move(point, onward, reach)}`;
  });
  return `M${steps.join(' L')}`;
}
