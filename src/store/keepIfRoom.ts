import type { storedStore } from './storedStore';

/**
 * Makes a change that must not wait for room on the disk, nor trouble the rider. It holds for this run,
 * and for the next if it could be saved.
 */
export async function keepIfRoom<T extends object>(
  store: ReturnType<typeof storedStore<T>>,
  change: NoInfer<Partial<T>>,
) {
  store.setState(change);
  await Promise.allSettled([store.commit(() => ({}))]);
}
