import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { syncWhileClosed } from './src/app/start';
import { createPhoneServices, registerHeadlessTask } from './src/platform';
import { provideServices } from './src/services';

provideServices(createPhoneServices());
AppRegistry.registerComponent(name, () => App);
registerHeadlessTask(syncWhileClosed);
