import type { Position } from '../transit/model';

export const FIX_TIMEOUT_MS = 15_000;

/** The rider refused, the phone's location is switched off, or it found no position. */
export type LocationFailure = 'denied' | 'off' | 'noFix';

export interface Locator {
  /** Whether the rider may decline at the app's own rationale, or only at the system's prompt after it. */
  canDeclineRationale: boolean;
  /** Whether `askPermission` is known to pass without a prompt. */
  isPermitted(): Promise<boolean>;
  /** Shows the system's prompt where one is due. */
  askPermission(): Promise<'granted' | LocationFailure>;
  /** May never settle: the caller keeps the deadline. */
  locate(): Promise<Position | LocationFailure>;
  /** Opens the system's page where this failure is put right. */
  openSettings(failure: 'denied' | 'off'): Promise<void>;
}
