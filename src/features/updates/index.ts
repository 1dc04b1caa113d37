export { checkIfDue } from './check';
export { DataCard } from './components/DataCard';
export { openInstalled, useDatasetMeta } from './install';
