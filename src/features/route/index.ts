export { RouteScreen } from './screens/RouteScreen';
