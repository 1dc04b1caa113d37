import { useWording } from '../../../components/common';
import { Badge, Button, Card, Notice, Row, Text } from '../../../components/ui';
import { services } from '../../../services';
import { useDataset } from '../../../store/useDataset';
import { useSettings } from '../../../store/useSettings';
import { clockText, dayOf, minuteAt } from '../../../transit/clock';
import { shortVersion } from '../../../transit/dataset/version';
import { checkForUpdates } from '../check';
import { useDownloadLost } from '../install';
import { useDatasetMeta } from '../meta';
import { useChecks } from '../outcome';
import { yearOf } from '../yearOf';
import { OutcomeNotice } from './OutcomeNotice';
import { SwitchRow } from './SwitchRow';

/** What a check changes lies below the controls, so that they stay under the thumb. */
export function DataCard() {
  const { t, date } = useWording();
  const dataset = useDataset();
  const { datasetHost } = services();
  const { checking, latest } = useChecks();
  const { lastCheckedAt } = useDatasetMeta();
  const downloadLost = useDownloadLost();
  const autoUpdate = useSettings(settings => settings.autoUpdate);
  const checked = lastCheckedAt && minuteAt(Date.parse(lastCheckedAt));

  return (
    <Card title={t('updates.title')}>
      <Row wrap>
        <Text type="value">{t('settings.version', { version: shortVersion(dataset.version) })}</Text>
        {dataset.estimated && <Badge tone="caution" label={t('updates.estimated')} />}
      </Row>
      {datasetHost ? (
        <>
          <SwitchRow
            label={t('updates.auto')}
            value={autoUpdate}
            onChange={value => useSettings.update(() => ({ autoUpdate: value }))}
          />
          <Button
            look="tinted"
            label={t(checking ? 'updates.checking' : 'updates.check')}
            disabled={checking}
            onPress={() => checkForUpdates(datasetHost)}
          />
        </>
      ) : (
        <Notice tone="neutral" text={t('updates.noAddress')} />
      )}
      <Text type="caption" ink="quiet">
        {checked
          ? t('updates.lastChecked', {
              date: date(dayOf(checked)),
              year: yearOf(dayOf(checked)),
              time: clockText(checked),
            })
          : t('updates.neverChecked')}
      </Text>
      {downloadLost && <Notice text={t('updates.lost')} />}
      {latest && <OutcomeNotice {...latest} />}
    </Card>
  );
}
