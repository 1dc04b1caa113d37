export { ExtraTimeSheet } from './components/ExtraTime';
export { AboutScreen } from './screens/AboutScreen';
export { SettingsScreen } from './screens/SettingsScreen';
