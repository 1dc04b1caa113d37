import type { Storage } from '../../src/services/storage';
import { useConditions } from './conditions';

export const storage: Storage = {
  read: async key => localStorage.getItem(`sambung.${key}`),
  async write(key, text) {
    if (useConditions.getState().diskFull) throw new Error('database or disk is full');
    localStorage.setItem(`sambung.${key}`, text);
  },
};
