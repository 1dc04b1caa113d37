import { textOf, type View } from './native/views';
import type { Frame, LayOut, Screen } from './native/layout';

const TOLERANCE_DP = 0.5;
const MEASURES = ['x', 'y', 'width', 'height'] as const;

const describe = (frame: Frame) => {
  const [x, y, width, height] = MEASURES.map(measure => Math.round(frame[measure]));
  return `${width} × ${height} at ${x}, ${y}`;
};

/** The innermost views that a phone places otherwise than a browser, each named by the nearest words. */
export function layoutFaults(root: View, screen: Screen, layOut: LayOut): string[] {
  const [onPhone, inBrowser] = [layOut(root, screen, 'phone'), layOut(root, screen, 'browser')];

  function faultsIn(view: View, wordsAround: string): string[] {
    const [phone, browser] = [onPhone.get(view.tag), inBrowser.get(view.tag)];
    if (!phone || !browser) return [];
    const words = textOf(view).slice(0, 40) || wordsAround;
    const inside = view.children.flatMap(child => faultsIn(child, words));
    const differs = MEASURES.some(measure => Math.abs(phone[measure] - browser[measure]) > TOLERANCE_DP);
    if (inside.length > 0 || !differs) return inside;
    return [
      `${view.type} by "${words}" is ${describe(phone)} on a phone, and ${describe(browser)} in a browser`,
    ];
  }
  return [...new Set(faultsIn(root, ''))];
}
