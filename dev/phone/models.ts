import type { Platform } from '../../scripts/phone/tools';
import type { Language } from '../../src/i18n';
import type { Screen } from './native/layout';

export interface Model {
  name: string;
  platform: Platform;
  language: Language;
  screen: Screen;
}

export const CHEAP_ANDROID: Model = {
  name: 'a cheap phone in Indonesian',
  platform: 'android',
  language: 'id',
  screen: { width: 360, height: 740, scale: 2, fontScale: 1 },
};

export const MODELS: Model[] = [
  CHEAP_ANDROID,
  {
    name: 'a small phone with the largest text',
    platform: 'android',
    language: 'en',
    screen: { width: 320, height: 568, scale: 1.5, fontScale: 2 },
  },
  {
    name: 'a small iPhone',
    platform: 'ios',
    language: 'en',
    screen: { width: 375, height: 667, scale: 2, fontScale: 1 },
  },
];
