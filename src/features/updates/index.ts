export { checkIfDue } from './check';
export { DataCard } from './components/DataCard';
export { FreshnessNotice } from './components/FreshnessNotice';
export { openInstalled, useDownloadLost } from './install';
export { useDatasetMeta } from './meta';
