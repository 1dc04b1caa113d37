export { StationGone } from './components/StationGone';
export { StationPicker } from './components/StationPicker';
export { useRecentStations } from './useRecentStations';
