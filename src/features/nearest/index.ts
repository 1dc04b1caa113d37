export { NearestScreen } from './screens/NearestScreen';
