export { TimeSheet } from './components/TimeSheet';
export { presetAt, stillCurrent, whenText } from './when';
