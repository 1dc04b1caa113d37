import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { showToast, useWording } from '../../../components/common';
import { Dialog } from '../../../components/modals';
import { Button, Card, Notice, Row, Text } from '../../../components/ui';
import { services } from '../../../services';
import type { DatasetHost } from '../../../services/datasetHost';
import { useMapCache } from '../cache';
import { clearMap, downloadMap } from '../download';
import { DownloadProgress } from './DownloadProgress';

/** Its two buttons keep their places: what a download changes lies below them. */
export function MapCacheCard() {
  const { t } = useWording();
  const { cached, download } = useMapCache();
  const { datasetHost } = services();
  const [askingToClear, setAskingToClear] = useState(false);
  // Beside a stored map, a failure is told once, as it happens.
  const trouble = download === 'offline' || download === 'retrying' || (download === 'failed' && !cached);

  async function fetchAgain(host: DatasetHost) {
    const ending = await downloadMap(host);
    if (ending === 'downloaded') showToast({ text: t('map.downloaded') });
    if (ending === 'failed' && cached) showToast({ text: t('map.reason.failed'), tone: 'error' });
  }
  async function clear() {
    setAskingToClear(false);
    await clearMap();
    showToast({ text: t('map.cleared') });
  }

  return (
    <Card title={t('map.section')}>
      <Text type="value">
        {cached ? t('map.size', { kilobytes: Math.ceil(cached.bytes / 1024) }) : t('map.notStored')}
      </Text>
      <Row wrap>
        <Button
          look="tinted"
          label={t(cached ? 'map.redownload' : 'map.download')}
          disabled={!datasetHost || download === 'downloading'}
          style={styles.share}
          onPress={datasetHost && (() => fetchAgain(datasetHost))}
        />
        <Button
          look="tinted"
          label={t('map.clear')}
          disabled={!cached}
          style={styles.share}
          onPress={() => setAskingToClear(true)}
        />
      </Row>
      {!datasetHost && <Notice tone="neutral" text={t('map.reason.noAddress')} />}
      {trouble && <Notice text={t(`map.reason.${download}`)} />}
      {download === 'downloading' && <DownloadProgress />}
      {askingToClear && (
        <Dialog
          title={t('map.clearTitle')}
          confirm={{ label: t('map.confirmClear'), onPress: clear }}
          dismiss={{ label: t('common.cancel'), onPress: () => setAskingToClear(false) }}
        >
          <Text ink="label">{t('map.clearText')}</Text>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
