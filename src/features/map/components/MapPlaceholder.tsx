import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { Page, showToast, useWording } from '../../../components/common';
import { Card, EmptyState } from '../../../components/ui';
import { services } from '../../../services';
import { useMapCache } from '../cache';
import { downloadMap } from '../download';
import { DownloadProgress } from './DownloadProgress';

export function MapPlaceholder() {
  const { t } = useWording();
  const download = useMapCache(cache => cache.download);
  const { datasetHost } = services();
  const downloading = download === 'downloading';

  const action = datasetHost && {
    label: t(download === 'none' ? 'map.download' : 'map.retry'),
    async onPress() {
      const stillOffline = (await downloadMap(datasetHost)) === 'offline' && download === 'offline';
      // Nothing else on the screen would answer the tap.
      if (stillOffline) showToast({ text: t('map.stillOffline'), tone: 'error' });
    },
  };

  return (
    <Page>
      {downloading && (
        <Card>
          <DownloadProgress />
        </Card>
      )}
      <EmptyState
        glyph={faMap}
        title={t(downloading ? 'map.coming' : 'map.missing')}
        text={t(`map.reason.${datasetHost ? download : 'noAddress'}`)}
        action={downloading ? undefined : action}
      />
    </Page>
  );
}
