import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useTranslation } from 'react-i18next';
import { Page, showToast } from '../../../components/common';
import { Card, EmptyState } from '../../../components/ui';
import { services } from '../../../services';
import { useMapCache } from '../cache';
import { downloadMap } from '../download';
import { DownloadProgress } from './DownloadProgress';

export function MapPlaceholder() {
  const { t } = useTranslation();
  const download = useMapCache(cache => cache.download);
  const reason = services().datasetHost ? download : 'noAddress';

  async function retry() {
    await downloadMap();
    // Nothing else on the screen would answer the tap.
    if (useMapCache.getState().download === 'offline') {
      showToast({ text: t('map.stillOffline'), tone: 'error' });
    }
  }
  const action = { label: t(reason === 'none' ? 'map.download' : 'map.retry'), onPress: retry };

  return (
    <Page>
      {reason === 'downloading' && (
        <Card>
          <DownloadProgress />
        </Card>
      )}
      <EmptyState
        glyph={faMap}
        title={t(reason === 'downloading' ? 'map.coming' : 'map.missing')}
        text={t(`map.reason.${reason}`)}
        action={reason === 'downloading' || reason === 'noAddress' ? undefined : action}
      />
    </Page>
  );
}
