export { TimeSheet } from './components/TimeSheet';
export { presetAt, stillCurrent, whenText, type When } from './when';
