import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showToast } from '../../../components/common';
import { Button, Card, Notice, Row, Text } from '../../../components/ui';
import { services } from '../../../services';
import { clearMap, useMapCache } from '../cache';
import { downloadMap } from '../download';
import { DownloadProgress } from './DownloadProgress';

export function MapCacheCard() {
  const { t } = useTranslation();
  const { cached, download } = useMapCache();
  const hasHost = services().datasetHost !== undefined;

  async function fetchAgain() {
    await downloadMap();
    if (useMapCache.getState().download === 'none') showToast({ text: t('map.downloaded') });
  }
  const clear = () =>
    clearMap().then(
      () => showToast({ text: t('map.cleared') }),
      () => showToast({ text: t('common.notSaved'), tone: 'error' }),
    );

  return (
    <Card title={t('map.section')}>
      <Text type="value">
        {cached ? t('map.size', { kilobytes: Math.ceil(cached.bytes / 1024) }) : t('map.notStored')}
      </Text>
      {!hasHost && <Notice tone="neutral" text={t('map.reason.noAddress')} />}
      {(download === 'offline' || download === 'failed') && <Notice text={t(`map.reason.${download}`)} />}
      {download === 'downloading' && <DownloadProgress />}
      {download !== 'downloading' && (hasHost || cached) && (
        <Row wrap>
          {hasHost && (
            <Button
              look="tinted"
              label={t(cached ? 'map.redownload' : 'map.download')}
              style={styles.share}
              onPress={fetchAgain}
            />
          )}
          {cached && <Button look="tinted" label={t('map.clear')} style={styles.share} onPress={clear} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
