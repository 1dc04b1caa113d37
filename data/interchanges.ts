// These minutes are a model's estimates from distances and levels. Nobody has timed them.

export const USUAL_CHANGE_MINUTES = 3;

/** From leaving one train to being ready for the next, where it takes longer than usual. */
export const changeMinutes: Record<string, number> = {
  'krl-mri': 5,
  'krl-thb': 5,
  'krl-du': 5,
  'krl-kpb': 5,
  'krl-jakk': 5,
  'krl-jng': 5,
  'lrt-cwg': 4,
};

/** Stations linked on foot, both ways, platform to platform. */
export const walks: [oneId: string, otherId: string, minutes: number][] = [
  ['krl-sud', 'mrt-dka', 7],
  ['krl-sud', 'krl-sudb', 7],
  ['krl-sudb', 'mrt-dka', 8],
  ['krl-sud', 'lrt-dka', 9],
  ['mrt-dka', 'lrt-dka', 13],
  ['krl-cw', 'lrt-ckk', 12],
];
