import { createInstance } from 'i18next';
import * as common from './strings/common';
import * as feedback from './strings/feedback';
import * as journey from './strings/journey';
import * as map from './strings/map';
import * as nearest from './strings/nearest';
import * as plan from './strings/plan';
import * as route from './strings/route';
import * as saved from './strings/saved';
import * as settings from './strings/settings';
import * as stations from './strings/stations';
import * as time from './strings/time';
import * as timetable from './strings/timetable';
import * as updates from './strings/updates';

export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const areas = {
  common,
  feedback,
  journey,
  map,
  nearest,
  plan,
  route,
  saved,
  settings,
  stations,
  time,
  timetable,
  updates,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

const stringsIn = (language: Language) => ({
  translation: Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]])),
});

export const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: stringsIn('en'), id: stringsIn('id') },
  initAsync: false,
  // Both languages are whole and there is one namespace, which spares each lookup some work.
  fallbackLng: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** Older versions of Android call Indonesian "in". */
export const languageOf = (locale: string): Language => (/^(id|in)([-_]|$)/i.test(locale) ? 'id' : 'en');
