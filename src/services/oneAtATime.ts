/** A call made while the job is running joins that run. */
export function oneAtATime<Args extends unknown[], T>(job: (...args: Args) => Promise<T>) {
  let running: Promise<T> | undefined;
  return (...args: Args): Promise<T> => (running ??= job(...args).finally(() => (running = undefined)));
}
