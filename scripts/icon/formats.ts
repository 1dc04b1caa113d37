import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import type { Shape } from './artwork';

const RGB = 2;

/** Draws the square of `span` units around the origin, as do the other formats. */
export function png(shapes: Shape[], span: number, pixels: number): Buffer {
  const paths = shapes.map(({ path, colour, width }) =>
    width
      ? `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`
      : `<path d="${path}" fill="${colour}"/>`,
  );
  const viewBox = [-span / 2, -span / 2, span, span].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths.join('')}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render().asPng();
}

/** The App Store refuses an icon that has an alpha channel, even an opaque one. */
export const withoutAlpha = (image: Buffer): Buffer =>
  PNG.sync.write(PNG.sync.read(image), { colorType: RGB });

export function vectorDrawable(shapes: Shape[], span: number, dp: number): string {
  const paths = shapes.map(({ path, colour, width }) => {
    const paint = width
      ? `android:strokeColor="${colour}" android:strokeWidth="${width}" android:strokeLineCap="round"`
      : `android:fillColor="${colour}"`;
    return `        <path android:pathData="${path}" ${paint} />`;
  });
  return `<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${span}" android:viewportHeight="${span}">
    <group android:translateX="${span / 2}" android:translateY="${span / 2}">
${paths.join('\n')}
    </group>
</vector>
`;
}
