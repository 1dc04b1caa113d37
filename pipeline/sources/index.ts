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
  firstRetryMs: 2000,
  now: Date.now,
  sleep,
  progress: console.error,
});

export const KRL_BOARDS: Source = { name: 'KRL operator', mode: 'KRL', isCopy: false, open: openKrlBoards };
export const KRL_COPY: Source = { name: 'KRL open copy', mode: 'KRL', isCopy: true, open: openKrlCopy };
export const MRT_FEED: Source = { name: 'MRT operator', mode: 'MRT', isCopy: false, open: openMrtFeed };
export const LRT_COPY: Source = { name: 'LRT open copy', mode: 'LRT', isCopy: true, open: openLrtCopy };
