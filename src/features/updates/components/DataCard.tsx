import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useWording } from '../../../components/common';
import { Badge, Button, Card, Notice, Row, Stack, Text } from '../../../components/ui';
import { services } from '../../../services';
import { useDataset } from '../../../store/useDataset';
import { useSettings } from '../../../store/useSettings';
import { clockText, dayOf, minuteAt } from '../../../transit/clock';
import { shortVersion } from '../../../transit/dataset/version';
import { checkForUpdates, outcomeText, succeeded, useCheck } from '../check';
import { useDatasetMeta } from '../install';
import { SwitchRow } from './SwitchRow';

const GOOD = { tone: 'good', glyph: faCircleCheck } as const;
const BAD = { tone: 'error', glyph: faCircleExclamation } as const;

export function DataCard() {
  const { t, date } = useWording();
  const dataset = useDataset();
  const { datasetHost } = services();
  const { status } = useCheck();
  const { lastCheckedAt } = useDatasetMeta();
  const autoUpdate = useSettings(settings => settings.autoUpdate);
  const version = shortVersion(dataset.version);
  const checked = lastCheckedAt && minuteAt(Date.parse(lastCheckedAt));

  return (
    <Card title={t('updates.title')}>
      <Stack>
        <Row wrap>
          <Text type="value">{t('settings.version', { version })}</Text>
          {dataset.estimated && <Badge tone="caution" label={t('updates.estimated')} />}
        </Row>
        <Text type="caption" ink="quiet">
          {checked
            ? t('updates.lastChecked', { date: date(dayOf(checked)), time: clockText(checked) })
            : t('updates.neverChecked')}
        </Text>
      </Stack>
      {datasetHost ? (
        <>
          {status && status !== 'checking' && (
            <Notice text={outcomeText(status)} {...(succeeded(status) ? GOOD : BAD)} />
          )}
          <Button
            look="tinted"
            label={t(status === 'checking' ? 'updates.checking' : 'updates.check')}
            disabled={status === 'checking'}
            onPress={() => checkForUpdates(datasetHost)}
          />
          <SwitchRow
            label={t('updates.auto')}
            value={autoUpdate}
            onChange={value => useSettings.update(() => ({ autoUpdate: value }))}
          />
        </>
      ) : (
        <Notice tone="neutral" text={t('updates.noAddress')} />
      )}
    </Card>
  );
}
