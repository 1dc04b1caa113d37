import { setTimeout as sleep } from 'node:timers/promises';
import { openKrlBoards } from './krl/boards';
import { openKrlCopy } from './krl/openCopy';
import { openLrtCopy } from './lrt';
import { openMrtFeed } from './mrt';
import type { Outside, Source } from './source';

export const LIVE_ADDRESSES: Outside['addresses'] = {
  krl: 'https://www.kci.id/api/krl',
  mrt: 'https://beweb-dev.jakartamrt.co.id/middleware/api',
  openCopyApi: 'https://api.github.com/repos/ShioriLabs/commute',
  openCopyFiles: 'https://raw.githubusercontent.com/ShioriLabs/commute',
};

/** Progress goes to standard error, so that standard output is the report alone. */
export const outsideAt = (addresses: Outside['addresses']): Outside => ({
  addresses,
  now: Date.now,
  sleep,
  progress: console.error,
});

export type Sources = Record<'krlBoards' | 'krlCopy' | 'mrt' | 'lrt', Source>;

export const sourcesOf = (outside: Outside): Sources => ({
  krlBoards: { name: 'KRL operator', mode: 'KRL', open: () => openKrlBoards(outside) },
  krlCopy: { name: 'KRL open copy', mode: 'KRL', open: () => openKrlCopy(outside) },
  mrt: { name: 'MRT operator', mode: 'MRT', open: () => openMrtFeed(outside) },
  lrt: { name: 'LRT open copy', mode: 'LRT', open: () => openLrtCopy(outside) },
});
