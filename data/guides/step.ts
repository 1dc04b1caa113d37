import type { Guide } from '../../src/transit/dataset/guides';

export type Step = Guide['steps'][number];

/** With no condition, everyone sees the step. */
export const step = (en: string, id: string, ...when: NonNullable<Step['when']>): Step => ({
  en,
  id,
  ...(when.length > 0 && { when }),
});
