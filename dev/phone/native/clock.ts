interface Timer {
  at: number;
  every?: number;
  job(): void;
}

/** Time that passes only when told to, so that a run is quick and the same on any machine. */
export class Clock {
  private timers = new Map<number, Timer>();
  private count = 0;

  /** `now` is in milliseconds since the epoch. */
  constructor(public now: number) {}

  after(ms: number, job: () => void, every?: number): number {
    this.timers.set(++this.count, { at: this.now + ms, every, job });
    return this.count;
  }

  cancel = (id: number) => this.timers.delete(id);
  cancelAll = () => this.timers.clear();

  /** Passes time as it does for a suspended app, whose timers stand still. */
  skip(ms: number) {
    this.now += ms;
    this.timers.forEach(timer => (timer.at += ms));
  }

  pass(ms: number) {
    const end = this.now + ms;
    while (this.timers.size > 0) {
      const [id, timer] = [...this.timers].reduce((first, next) => (next[1].at < first[1].at ? next : first));
      if (timer.at > end) break;
      this.now = timer.at;
      if (timer.every) timer.at += timer.every;
      else this.cancel(id);
      timer.job();
    }
    this.now = end;
  }
}
