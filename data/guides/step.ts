import type { Guide } from '../../src/transit/model';

export type Step = Guide['steps'][number];

/** {direction} and {sign} stand for the next train's. With no condition, everyone sees the step. */
export const step = (en: string, id: string, ...when: NonNullable<Step['when']>): Step => ({
  en,
  id,
  ...(when.length > 0 && { when }),
});

export const followSigns = step('Follow the signs to {direction}.', 'Ikuti petunjuk arah {direction}.', {
  on: {},
});
