import * as v from 'valibot';
import { LANGUAGES, languageOf, type Language } from '../i18n';
import { services } from '../services';
import { EXTRAS, MODES } from '../transit/model';
import { storedStore } from './storedStore';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const modesSchema = v.array(v.picklist(MODES));

const settingsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  /** Unset until the rider chooses, so that it follows the phone. */
  language: v.optional(v.picklist(LANGUAGES)),
  autoUpdate: v.boolean(),
  enabledModes: modesSchema,
  extraMinutes: v.picklist(EXTRAS),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const useSettings = storedStore<Settings>({
  key: 'settings',
  version: 2,
  migrations: { 1: settings => ({ extraMinutes: 0, ...settings }) },
  schema: settingsSchema,
  initial: { theme: 'system', autoUpdate: true, enabledModes: [...MODES], extraMinutes: 0 },
});

export const languageInUse = (settings: Settings): Language =>
  settings.language ?? languageOf(services().device.locale());
