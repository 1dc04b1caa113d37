export interface Device {
  appVersion: string;
  /** The phone's first language, as a tag such as "id-ID". */
  locale(): string;
  /** Makes the keyboard and the system's own controls follow the app's theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface Haptics {
  /** One step of a dial. */
  tick(): void;
  /** Something was removed. */
  tap(): void;
}
