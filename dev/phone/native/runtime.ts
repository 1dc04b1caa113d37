import { constants, createContext, Script, type Context } from 'node:vm';
import type { Clock } from './clock';

type Job = (...args: unknown[]) => void;

const FRAME_MS = 16;
const WARNING_LEVEL = 2;

/** Running any script also runs the context's waiting microtasks. */
const NOTHING = new Script('');
const AS_HERMES = new Script(`
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Intl.PluralRules;
  Date = new Proxy(Date, { construct: (Real, args) => new Real(...(args.length ? args : [Real.now()])) });
`);

export const ignore = () => {};
/** Native methods whose effect the app cannot see. Calling any that is not named is an error. */
export const ignoring = (...methods: string[]) => Object.fromEntries(methods.map(name => [name, ignore]));

/** One JavaScript engine, with only the globals that a phone's has. It cannot reach a network or a disk. */
export class Runtime {
  global: Context = createContext(constants.DONT_CONTEXTIFY, { microtaskMode: 'afterEvaluate' });
  /** The real time that its tasks have taken. */
  busyMs = 0;
  afterTask = ignore;
  private timedFrom = 0;
  private complaint?: string;

  constructor(public clock: Clock) {
    AS_HERMES.runInContext(this.global);
    const started = clock.now;
    const sinceStart = () => clock.now - started;
    this.global.Date.now = () => clock.now;
    Object.assign(this.global, {
      global: this.global,
      atob,
      HermesInternal: { hasPromise: () => true, enqueueJob: this.queueMicrotask },
      performance: { now: sinceStart },
      nativePerformanceNow: sinceStart,
      // React Native reports errors to its ExceptionsManager, with their stacks.
      nativeLoggingHook: (text: string, level: number) => level === WARNING_LEVEL && this.complain(text),
      setTimeout: (job: Job, ms = 0, ...args: unknown[]) => this.later(() => job(...args), ms),
      setInterval: (job: Job, ms: number) => clock.after(ms, () => this.run(job), ms),
      requestAnimationFrame: (job: Job) => this.later(() => job(sinceStart()), FRAME_MS),
      clearTimeout: clock.cancel,
      clearInterval: clock.cancel,
      cancelAnimationFrame: clock.cancel,
    });
  }

  queueMicrotask = (job: Job) => this.global.Promise.resolve().then(job);
  runMicrotasks = () => NOTHING.runInContext(this.global);

  /** Fails the task under way once it ends, since the app could catch an error thrown now. */
  complain = (text: string) => (this.complaint ??= text);

  /** One turn of the event loop. */
  run(task: () => void) {
    this.timedFrom = performance.now();
    task();
    this.runMicrotasks();
    this.busyMs += performance.now() - this.timedFrom;
    if (this.complaint) throw new Error(this.complaint);
    this.afterTask();
  }

  /** Does work of the fake's own, which takes far longer here than a phone's native code does. */
  untimed<T>(work: () => T): T {
    const start = performance.now();
    const result = work();
    this.timedFrom += performance.now() - start;
    return result;
  }

  later = (task: () => void, ms = 0) => this.clock.after(Math.max(0, ms), () => this.run(task));

  /** Makes a native method that works on another thread, and answers with a promise. */
  promising =
    <Args extends unknown[]>(work: (...args: Args) => unknown) =>
    (...args: Args): Promise<unknown> =>
      new this.global.Promise((resolve: Job, reject: Job) =>
        this.later(() => {
          try {
            resolve(work(...args));
          } catch (error) {
            reject(error);
          }
        }),
      );
}
