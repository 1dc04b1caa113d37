import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { services } from '../services';
import { minuteAt, type Minute } from '../transit/clock';

const POLL_MS = 1000;

export const currentMinute = (): Minute => minuteAt(services().now());

function subscribe(check: () => void) {
  const timer = setInterval(check, POLL_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The minute on Jakarta's clock. The component draws again when it changes. */
export const useNow = (): Minute => useSyncExternalStore(subscribe, currentMinute);
