import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Position } from '../../src/transit/model';

/** The state of the pretend phone. The workbench and the end-to-end tests set it; the stand-ins obey it. */
export interface Conditions {
  /** "YYYY-MM-DDTHH:MM" in Jakarta, where the clock stands still. Empty for the real time. */
  now: string;
  online: boolean;
  /** Whose rules the location rationale follows. */
  os: 'android' | 'ios';
  permission: 'ask' | 'granted' | 'denied';
  location: 'on' | 'off' | 'noFix';
  position: Position;
  diskFull: boolean;
  /** Whether the build has its two addresses. It is read at launch. */
  addresses: boolean;
  /** Each rise is the system running the background task. */
  wakings: number;
}

export const useConditions = create<Conditions>()(
  persist(
    (): Conditions => ({
      now: '',
      online: true,
      os: 'android',
      permission: 'ask',
      location: 'on',
      position: { lat: -6.2088, lon: 106.8486 },
      diskFull: false,
      addresses: true,
      wakings: 0,
    }),
    { name: 'conditions' },
  ),
);

const now = new URLSearchParams(window.location.search).get('now');
if (now !== null) useConditions.setState({ now });

// The workbench and the phone inside its frame are two pages.
window.addEventListener('storage', event => event.key === 'conditions' && useConditions.persist.rehydrate());
Object.assign(window, { setConditions: useConditions.setState });
