/** How long a host may say nothing before the app gives up on it. */
export const SILENCE_MS = 20_000;

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls back each time the phone goes from offline to online. Returns how to stop. */
  onReturn(listener: () => void): () => void;
}

export interface Background {
  /** Asks the system to run a task about daily, while the app is not in front. It may decline. */
  schedule(task: () => Promise<void>): void;
}
