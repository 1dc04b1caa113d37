export { StationTimetableScreen, TimetableScreen } from './screens/TimetableScreen';
