import { bundledDataset, useDataset } from '../../store/useDataset';
import { currentMinute } from '../../store/useNow';
import { dayOf } from '../../transit/clock';
import type { Manifest } from '../../transit/dataset/manifest';
import { dayOfVersion, isNewer } from '../../transit/dataset/version';
import type { Installed } from './meta';

const YEAR_DAYS = 366;

const isAfterTomorrow = (version: string) => dayOfVersion(version) > dayOf(currentMinute()) + 1;

/**
 * A version dated in the future would outrank every real one. The phone's clock is a witness only if it
 * finds the host's version possible. A download needs no clock: its own host has gone back over a year.
 */
export function isMisdated(version: string, hosted: Manifest): boolean {
  const clockSaysSo = isAfterTomorrow(version) && !isAfterTomorrow(hosted.version);
  const isDownload = version !== bundledDataset.version;
  return clockSaysSo || (isDownload && dayOfVersion(version) - dayOfVersion(hosted.version) > YEAR_DAYS);
}

export function isUpgrade(hosted: Manifest): boolean {
  const { version } = useDataset.getState();
  return isNewer(hosted.version, version) || isMisdated(version, hosted);
}

/** Reads no clock, so that a wrong one cannot change the timetable at launch. */
export const outranksBundled = ({ version, outranks }: Installed): boolean =>
  isNewer(version, bundledDataset.version) || outranks === bundledDataset.version;
