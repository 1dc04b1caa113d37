import { useWording } from '../../../components/common';
import { Notice } from '../../../components/ui';
import { services } from '../../../services';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import { dayOf, type Day } from '../../../transit/clock';
import { checkForUpdates } from '../check';
import { staleSince } from '../freshness';
import { useDownloadLost } from '../install';
import { useDatasetMeta } from '../meta';
import { tellOutcome, useChecks } from '../outcome';
import { yearOf } from '../yearOf';

/** Says why the times of a service day may be wrong, with a way to check. Usually it draws nothing. */
export function FreshnessNotice({ serviceDay }: { serviceDay: Day }) {
  const { t, date } = useWording();
  const dataset = useDataset();
  const checking = useChecks(checks => checks.checking);
  const downloadLost = useDownloadLost();
  const stale = staleSince(dataset, useDatasetMeta(), dayOf(useNow()));

  const doubts = [
    downloadLost && t('updates.lost'),
    stale !== undefined && t('updates.stale', { date: date(stale), year: yearOf(stale) }),
    serviceDay > dataset.calendar.lastListedDay && t('updates.holidaysUnknown', { year: yearOf(serviceDay) }),
  ].filter(Boolean);
  if (doubts.length === 0) return null;

  const { datasetHost } = services();
  const action = datasetHost && {
    label: t(checking ? 'updates.checking' : 'updates.check'),
    disabled: checking,
    onPress: () => checkForUpdates(datasetHost).then(tellOutcome),
  };
  return <Notice text={doubts.join(' ')} action={action} />;
}
