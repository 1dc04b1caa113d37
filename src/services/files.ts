export interface Download {
  /** The HTTP status, a 404 too. It may never settle: the caller keeps the deadline. */
  status: Promise<number>;
  stop(): void;
}

/** The app's own folder. Files go by name, because iOS moves the folder when the app is updated. */
export interface Files {
  list(): Promise<string[]>;
  /** A download that fails may leave part of a file. `onBytes` is told the total so far. */
  download(url: string, name: string, onBytes: (received: number) => void): Promise<Download>;
  /** What an Image takes to show the file. */
  uriOf(name: string): Promise<string>;
  // These reject where there is no such file.
  sizeOf(name: string): Promise<number>;
  sha256Of(name: string): Promise<string>;
  readText(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}
