// A rank packs three counts into one number, the weightiest first: parts (a ride, or a walk at
// either end), stops, and legs.
export const LEG = 1;
export const STOP = 256;
export const PART = STOP * 16_384;

export const partsIn = (rank: number): number => Math.floor(rank / PART);
export const withoutLegs = (rank: number): number => rank - (rank % STOP);
