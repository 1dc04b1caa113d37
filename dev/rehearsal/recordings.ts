import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORDED_SOURCES } from '../../pipeline/paths';
import { KRL_COPY_FILE } from '../../pipeline/sources/krl/openCopy';
import { LRT_COPY_FOLDER } from '../../pipeline/sources/lrt';
import type { Answer } from './sourceServer';

/** GitHub's API was not recorded. This is the commit that was, with the date of its LRT weekday posters. */
const COMMIT = { sha: 'bbde5b61', commit: { committer: { date: '2026-12-01T00:00:00Z' } } };

const filesIn = (folder: string) => readdirSync(join(RECORDED_SOURCES, folder));

/** Answers as the sources did. The KRL operator refuses, unless `krlDay` names a folder of its boards. */
export function recordedAnswers(krlDay?: string): (url: URL) => Answer | undefined {
  const lrtFiles = filesIn('lrt-open-copy');
  const files = new Map([
    ['/mrt/datum', 'mrt-operator/datum-stations.json'],
    [`/files/HEAD/${KRL_COPY_FILE}`, 'krl-open-copy/kci_timetable.sql'],
  ]);
  for (const name of lrtFiles) {
    files.set(`/files/${COMMIT.sha}/${LRT_COPY_FOLDER}/${name}`, `lrt-open-copy/${name}`);
  }
  if (krlDay) {
    const day = `krl-operator/${krlDay}`;
    files.set('/krl/stations', `${day}/stations.json`);
    for (const name of filesIn(`${day}/boards`)) files.set(`/krl/schedules/${name}`, `${day}/boards/${name}`);
  }

  return ({ pathname, searchParams }) => {
    if (pathname.startsWith('/krl/') && !krlDay) return { status: 403 };
    if (pathname === '/api/commits') return { body: JSON.stringify([COMMIT]) };
    if (pathname === `/api/contents/${LRT_COPY_FOLDER}`) {
      return { body: JSON.stringify(lrtFiles.map(name => ({ name }))) };
    }
    const station = searchParams.get('stationid');
    const file = files.get(station ? `${pathname}/${station}.json` : pathname);
    return file ? { body: readFileSync(join(RECORDED_SOURCES, file), 'utf8') } : undefined;
  };
}
