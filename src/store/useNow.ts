import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { services } from '../services';
import { minuteAt, type Minute } from '../transit/clock';

const POLL_MS = 1000;

export const currentMinute = (): Minute => minuteAt(services().now());

/** The components that show the time. They share one timer, so all draw a new minute together. */
const readers = new Set<() => void>();
let stopPolling: () => void;

function startPolling() {
  const checkAll = () => readers.forEach(check => check());
  const timer = setInterval(checkAll, POLL_MS);
  const waking = AppState.addEventListener('change', checkAll);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

function subscribe(check: () => void) {
  if (readers.size === 0) stopPolling = startPolling();
  readers.add(check);
  return () => {
    readers.delete(check);
    if (readers.size === 0) stopPolling();
  };
}

/** The minute on Jakarta's clock. The component draws again when it changes. */
export const useNow = (): Minute => useSyncExternalStore(subscribe, currentMinute);
