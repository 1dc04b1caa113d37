export { PlanScreen } from './screens/PlanScreen';
