import type { Background, Connectivity } from '../../src/services/network';
import { useConditions } from './conditions';

declare global {
  interface Window {
    /** Set by whoever started the stand-in server: `npm run dev`, or an end-to-end test. */
    standInAddress?: string;
  }
}

export const connectivity: Connectivity = {
  isOnline: async () => useConditions.getState().online,
  onChange: listener =>
    useConditions.subscribe((now, before) => now.online !== before.online && listener(now.online)),
};

export const background: Background = {
  schedule: task => useConditions.subscribe((now, before) => now.wakings > before.wakings && task()),
};
