import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { TabScreen, useWording } from '../../../components/common';
import { useMapCache } from '../cache';
import { MapPlaceholder } from '../components/MapPlaceholder';
import { MapViewer } from '../components/MapViewer';
import { syncMap } from '../download';

export function MapScreen() {
  const { t } = useWording();
  const cached = useMapCache(cache => cache.cached);
  // Not focus, which also comes on the way back from clearing the map in Settings.
  const chosen = useNavigationState(tabs => tabs.routes[tabs.index].name === 'Map');
  useEffect(() => {
    if (chosen) syncMap({ onScreen: true });
  }, [chosen]);

  return (
    <TabScreen title={t('map.title')}>
      {cached && <MapViewer key={cached.localPath} uri={cached.uri} aspect={cached.aspect} />}
      {cached === null && <MapPlaceholder />}
    </TabScreen>
  );
}
