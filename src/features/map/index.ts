export { noteHostedMap, useStoredMap } from './cache';
export { MapCacheCard } from './components/MapCacheCard';
export { syncMap } from './download';
export { MapScreen } from './screens/MapScreen';
