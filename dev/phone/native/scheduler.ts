import { ignore, type Runtime } from './runtime';

type Work = (overdue: boolean) => Work | null | undefined;

const PRIORITIES = ['Immediate', 'UserBlocking', 'Normal', 'Low', 'Idle'];

/** React's scheduler is native on a phone. Work that React defers gets a task, and so a draw, of its own. */
export function schedulerFor(js: Runtime) {
  function schedule(priority: number, work: Work): number {
    return js.later(() => {
      const rest = work(false);
      if (rest) schedule(priority, rest);
    });
  }
  return {
    ...Object.fromEntries(PRIORITIES.map((name, i) => [`unstable_${name}Priority`, i + 1])),
    unstable_scheduleCallback: schedule,
    unstable_cancelCallback: js.clock.cancel,
    unstable_shouldYield: () => false,
    unstable_requestPaint: ignore,
    unstable_now: js.global.performance.now,
  };
}
