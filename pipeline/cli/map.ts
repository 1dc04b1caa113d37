import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { drawMap } from '../map/drawMap';
import { run } from './run';

const PREVIEW = resolve(__dirname, '../../generated/map.png');

run(() => {
  const png = drawMap();
  mkdirSync(dirname(PREVIEW), { recursive: true });
  writeFileSync(PREVIEW, png);
  console.log(`Drew ${PREVIEW}, ${png.length} bytes.`);
});
