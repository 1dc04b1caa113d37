import fc from 'fast-check';
import { bounded, fit, zoomedAbout } from '../viewport';

const frame = { width: 360, height: 560 };
const number = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({ zoom: number(1, 6), x: number(-3000, 3000), y: number(-3000, 3000) });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 6 });

test('at 1× all of a wide or a tall map fits', () => {
  expect(fit(frame, 2)).toEqual({ width: 360, height: 180 });
  expect(fit(frame, 0.5)).toEqual({ width: 280, height: 560 });
});

test('zooming keeps the place under the fingers there, between 1× and 6×', () => {
  holds(views, number(0, 50), fc.record({ x: number(0, 360), y: number(0, 560) }), (view, wanted, focus) => {
    const place = ({ zoom, x, y }) => [(focus.x - 180 - x) / zoom, (focus.y - 280 - y) / zoom];
    const next = zoomedAbout(view, wanted, focus, frame);
    expect(next.zoom).toBe(Math.min(6, Math.max(1, wanted)));
    expect(place(next)).toEqual(place(view).map(value => expect.closeTo(value)));
  });
});

test('a pan stops at the edge, and a side shorter than the frame stays centred', () => {
  const map = fit(frame, 2);
  expect(bounded({ zoom: 2, x: 999, y: 999 }, map, frame)).toEqual({ zoom: 2, x: 180, y: 0 });
  expect(bounded({ zoom: 6, x: -50, y: -999 }, map, frame)).toEqual({ zoom: 6, x: -50, y: -260 });
});
