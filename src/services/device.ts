export interface Device {
  appVersion: string;
  /** The phone's first language, as a tag such as "id-ID". */
  locale(): string;
}

export interface Haptics {
  /** One step of a dial. */
  tick(): void;
  /** Something was removed. */
  tap(): void;
}
