import { lines } from '../../../data/lines';
import { contrast, inkOn } from '../contrast';
import { darkColours, lightColours, tones } from '../colours';

const pairs = [
  ...['text', 'label', 'quiet', 'accent', 'good', 'caution', 'error'].flatMap(ink =>
    ['card', 'tint'].map(ground => ({ ink, ground })),
  ),
  ...['text', 'label', 'quiet', 'accent', 'error'].map(ink => ({ ink, ground: 'page' })),
  ...Object.values(tones),
  { ink: 'onFilled', ground: 'filled' },
];

it.each([
  ['light', lightColours],
  ['dark', darkColours],
])('keeps every ink at 4.5:1 on its grounds in the %s theme', (_, colours) => {
  expect(pairs.filter(({ ink, ground }) => contrast(colours[ink], colours[ground]) < 4.5)).toEqual([]);
});

it('keeps each line’s letters at 4.5:1 on its chip', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(lines.filter(({ colour }) => contrast(inkOn(colour), colour) < 4.5)).toEqual([]);
});
