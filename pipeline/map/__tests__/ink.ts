import { mapLayout } from '../../../data/mapLayout';
import { PIXELS_PER_CELL } from '../style';
import { sheet } from '../svg';

export const layoutWith = (table, entries) => ({
  ...mapLayout,
  [table]: { ...mapLayout[table], ...entries },
});

export const wordsOf = label =>
  label
    .join('')
    .replace(/(<[^>]+>)+/g, ' ')
    .trim();

/** The box round a shape or the outlines of its glyphs, as the renderer sets them, in cells. */
export function boxOf(shape) {
  const { x, y, width, height } = sheet(mapLayout.size, [shape]).getBBox();
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export const grown = ({ left, top, right, bottom }, by) => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

export const around = ([x, y], reach) => grown({ left: x, top: y, right: x, bottom: y }, reach);

export const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Renders shapes on a clear sheet, and returns a function for the share of a box's pixels that they ink. */
export function inkOf(shapes) {
  const { pixels, width } = sheet(mapLayout.size, shapes).render();
  const toPixels = cells => Math.round(cells * PIXELS_PER_CELL);
  return box => {
    const [left, top, right, bottom] = [box.left, box.top, box.right, box.bottom].map(toPixels);
    let inked = 0;
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) if (pixels[(y * width + x) * 4 + 3] > 0) inked++;
    }
    return inked / ((right - left) * (bottom - top));
  };
}
