export { KeptJourneys } from './components/KeptJourneys';
export { forgetEnded, isStillKept, keep } from './useKept';
