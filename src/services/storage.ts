/** Small texts that outlive the app. Both calls reject when the phone refuses. */
export interface Storage {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
}
