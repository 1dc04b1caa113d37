import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FEED_FOLDER, publish } from '../../pipeline/publish/publish';
import { refresh, type ByHand } from '../../pipeline/refresh/refresh';
import { startFromAny } from '../../pipeline/refresh/start';
import type { Outside } from '../../pipeline/sources/source';

/** The workflow's steps: refresh the feed that is published in `out`, and publish it there again. */
export async function dailyRun(outside: Outside, out: string, map: Uint8Array, byHand: ByHand = {}) {
  const gtfs = mkdtempSync(join(tmpdir(), 'sambung-'));
  try {
    const refreshed = await refresh(outside, startFromAny(join(out, FEED_FOLDER)), gtfs, byHand);
    const { acceptedLosses } = byHand;
    return { ...publish({ gtfs, out, map, epochMs: outside.now(), acceptedLosses }), ...refreshed };
  } finally {
    rmSync(gtfs, { recursive: true });
  }
}
