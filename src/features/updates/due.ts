import { services, timestamp } from '../../services';
import { DAY_MS, HOUR_MS, MINUTE_MS, waitLeft } from '../../services/waits';
import { keepIfRoom } from '../../store/keepIfRoom';
import { unusedDownload } from './install';
import { useDatasetMeta } from './meta';

const CHECK_EVERY_MS = 7 * DAY_MS;
/** After the first, second and third failure in a row. After any more it is a day. */
const BACK_OFF_MS = [15 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS];

/** An earlier app's failures do not count: this one may read what that one could not. */
function ownFailures() {
  const { failures } = useDatasetMeta.getState();
  return failures?.appVersion === services().device.appVersion ? failures : undefined;
}

export function noteFailure() {
  const count = (ownFailures()?.count ?? 0) + 1;
  const { appVersion } = services().device;
  return keepIfRoom(useDatasetMeta, { failures: { count, at: timestamp(), appVersion } });
}

function isBackingOff(): boolean {
  const failures = ownFailures();
  return failures !== undefined && waitLeft(failures.at, BACK_OFF_MS[failures.count - 1] ?? DAY_MS) > 0;
}

export function isCheckDue(): boolean {
  const weekHasPassed = waitLeft(useDatasetMeta.getState().lastCheckedAt, CHECK_EVERY_MS) === 0;
  return (weekHasPassed || unusedDownload() !== undefined) && !isBackingOff();
}
