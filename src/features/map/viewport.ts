export const MAX_ZOOM = 6;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The zoom, and how far the map's centre is from the frame's. */
export interface Viewport extends Point {
  zoom: number;
}

/** The map's size at 1×, where all of it fits the frame. */
export function fit(frame: Size, aspect: number): Size {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
}

function between(low: number, value: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** No edge of the map comes inside the frame's, and a side shorter than the frame stays centred. */
export function bounded({ zoom, x, y }: Viewport, map: Size, frame: Size): Viewport {
  'worklet';
  const spareX = Math.max(0, map.width * zoom - frame.width) / 2;
  const spareY = Math.max(0, map.height * zoom - frame.height) / 2;
  return { zoom, x: between(-spareX, x, spareX), y: between(-spareY, y, spareY) };
}

/** Zooms so that what lies under `focus`, measured from the frame's corner, stays there. */
export function zoomedAbout(view: Viewport, wanted: number, focus: Point, frame: Size): Viewport {
  'worklet';
  const zoom = between(1, wanted, MAX_ZOOM);
  const x = focus.x - frame.width / 2;
  const y = focus.y - frame.height / 2;
  return { zoom, x: x + ((view.x - x) * zoom) / view.zoom, y: y + ((view.y - y) * zoom) / view.zoom };
}
