/** How long a host gets before the app gives up on it. */
export const TIMEOUT_MS = 20_000;

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls back each time the phone loses or regains its network. Returns how to stop. */
  onChange(listener: (online: boolean) => void): () => void;
}

export interface Background {
  /** Asks the system to run a task about daily, while the app is not in front. It may decline. */
  schedule(task: () => Promise<void>): void;
}
