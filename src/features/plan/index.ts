export { PlanScreen } from './screens/PlanScreen';
export { loadRoute, restorePlanForm, setLocatedOrigin, setModes } from './usePlanForm';
