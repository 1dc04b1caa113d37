import { name } from '../../../app.json';
import type { Phone } from '../phone';
import { coreModules } from './core';
import { diskModules } from './disk';
import { libraryModules } from './libraries';
import { networkModules } from './network';
import { Runtime } from './runtime';
import { schedulerFor } from './scheduler';
import { ROOT_TAG, Surface } from './surface';
import { workletModules } from './worklets';

/** One run of the app's process. Making it runs the bundle, which shows nothing until `show` is called. */
export class App {
  js: Runtime;
  surface: Surface;
  private callable = new Map<string, () => Record<string, (...args: unknown[]) => void>>();

  constructor(public phone: Phone) {
    this.js = new Runtime(phone.clock);
    this.surface = new Surface(this.js, root => phone.layOut(root, phone.model.screen, 'phone'));
    Object.assign(this.js.global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: this.callable.set.bind(this.callable),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeRuntimeScheduler: schedulerFor(this.js),
      nativeModuleProxy: {
        ...coreModules(this),
        ...diskModules(this),
        ...libraryModules(this),
        ...networkModules(this),
        ...workletModules(this.js),
      },
    });
    this.js.run(() => phone.bundle.runInContext(this.js.global));
  }

  show() {
    this.js.run(() =>
      this.js.global.RN$AppRegistry.runApplication(name, { rootTag: ROOT_TAG, fabric: true }),
    );
  }

  call(module: string, method: string, ...args: unknown[]) {
    this.js.later(() => this.callable.get(module)!()[method](...args));
  }

  emit = (event: string, payload: unknown) => this.call('RCTDeviceEventEmitter', 'emit', event, payload);
}
