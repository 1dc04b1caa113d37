import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { badge, FACE, ground, LAYER, mark, monochrome } from './icon/artwork';
import { png, vectorDrawable, withoutAlpha } from './icon/formats';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Sambung/Images.xcassets';

/** Pixels at each density, for Android 7, which has no adaptive icons. */
const LEGACY_ICONS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LEGACY_MARGIN = 3;
const LAUNCH_BADGE_DP = 96;
/** Android draws a launch screen's picture at this size, so the badge needs room around it. */
const LAUNCH_CANVAS_DP = 288;

function write(file: string, content: string | Buffer) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
  console.log(file);
}

for (const [layer, shapes] of Object.entries({ background: [ground], foreground: mark, monochrome })) {
  write(`${ANDROID}/drawable/ic_launcher_${layer}.xml`, vectorDrawable(shapes, LAYER, LAYER));
}
for (const [density, pixels] of Object.entries(LEGACY_ICONS)) {
  write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, png(badge, FACE + 2 * LEGACY_MARGIN, pixels));
}
write(
  `${ANDROID}/drawable/launch_mark.xml`,
  vectorDrawable(badge, (FACE * LAUNCH_CANVAS_DP) / LAUNCH_BADGE_DP, LAUNCH_CANVAS_DP),
);

write(`${IOS}/AppIcon.appiconset/icon.png`, withoutAlpha(png([ground, ...mark], FACE, 1024)));
for (const scale of [2, 3]) {
  write(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, png(badge, FACE, LAUNCH_BADGE_DP * scale));
}
