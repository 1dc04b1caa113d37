import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { bundlePath } from '../../scripts/phone/bundle';
import { Hosts } from './hosts';
import type { Model } from './models';
import { App } from './native/app';
import { Clock } from './native/clock';
import { Disk } from './native/disk';
import { loadLayout, type LayOut } from './native/layout';
import { networkState } from './native/network';

/** A Tuesday, before the morning peak. */
const SWITCHED_ON = Date.parse('2027-01-12T06:30+07:00');
/** Enough for any animation to end, and for the next tap not to count as half of a double tap. */
const SETTLE_MS = 1000;

/** A pretend phone with the release bundle installed: all that outlives a run of the app. It starts offline. */
export class Phone {
  clock = new Clock(SWITCHED_ON);
  hosts = new Hosts();
  disk: Disk;
  /** What the app has handed to the system's share sheet. */
  shared: string[] = [];
  /** The background tasks that the app has yet to call finished. */
  runningTasks = new Set<string>();
  private running?: App;

  constructor(
    public model: Model,
    public bundle: Script,
    public layOut: LayOut,
  ) {
    this.disk = new Disk(model.platform);
  }

  static async of(model: Model): Promise<Phone> {
    const filename = bundlePath(model.platform);
    return new Phone(model, new Script(readFileSync(filename, 'utf8'), { filename }), await loadLayout());
  }

  /** Starts the app's process, if it is not running. */
  get app(): App {
    return (this.running ??= new App(this));
  }

  settle() {
    this.clock.pass(SETTLE_MS);
    if (this.hosts.strays.length > 0) throw new Error(`The app asked for ${this.hosts.strays.join(', ')}`);
  }

  closeApp() {
    this.clock.cancelAll();
    this.running = undefined;
  }

  openApp() {
    this.app.show();
    this.settle();
  }

  setOnline(online: boolean) {
    this.hosts.reachable = online;
    this.running?.emit('netInfo.networkStatusDidChange', networkState(online));
    this.settle();
  }

  /** With the app closed, Android runs the task with no screen. iOS launches the whole app, unseen. */
  runBackgroundTask() {
    const task = { taskId: 'weekly', timeout: false };
    this.runningTasks.add(task.taskId);
    if (!this.running && this.model.platform === 'ios') this.openApp();
    if (this.running) this.app.emit('fetch', task);
    else this.app.call('AppRegistry', 'startHeadlessTask', 1, 'BackgroundFetch', task);
    this.settle();
    if (this.runningTasks.size > 0) throw new Error('The background task did not finish.');
  }
}
