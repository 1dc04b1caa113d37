import { services } from '.';
import { TIMEOUT_MS } from './network';

export interface Deadline {
  /** Aborts when the time is up, or the phone loses its network. */
  signal: AbortSignal;
  /** Starts the time again, for work that is visibly getting on. */
  renew(): void;
}

/**
 * One try at work that needs a host. It never rejects. Losing the network is not the host's failure:
 * the try ends as offline, or starts again if the network is already back.
 */
export async function attempt<T>(
  work: (deadline: Deadline) => Promise<T>,
  cancelled?: AbortSignal,
): Promise<T | 'offline' | 'failed'> {
  const { connectivity } = services();
  if (!(await connectivity.isOnline())) return 'offline';
  if (cancelled?.aborted) return 'failed';

  const stopper = new AbortController();
  const stop = () => stopper.abort();
  let timer = setTimeout(stop, TIMEOUT_MS);
  function renew() {
    clearTimeout(timer);
    timer = setTimeout(stop, TIMEOUT_MS);
  }
  let networkLost = false;
  const stopWatching = connectivity.onChange(online => {
    if (online) return;
    networkLost = true;
    stop();
  });
  cancelled?.addEventListener('abort', stop);

  const [result] = await Promise.allSettled([work({ signal: stopper.signal, renew })]);
  clearTimeout(timer);
  stopWatching();
  if (result.status === 'fulfilled') return result.value;
  return networkLost ? attempt(work, cancelled) : 'failed';
}
