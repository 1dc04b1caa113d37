import type { Mode } from '../src/transit/model';

export const operators: Record<Mode, { name: string; url: string }> = {
  KRL: { name: 'KAI Commuter', url: 'https://www.kci.id' },
  MRT: { name: 'MRT Jakarta', url: 'https://jakartamrt.co.id' },
  LRT: { name: 'LRT Jabodebek', url: 'https://lrtjabodebek.kai.id' },
};

/**
 * What the sources call a station, where that is not the end of its id in capitals. A KRL board is
 * asked for by the first code. The MRT's are its row ids, since its names follow sponsors.
 */
export const stationCodes: Record<string, string[]> = {
  'krl-grg': ['GRG', 'GGL'],
  'krl-thi': ['THI', 'TTI'],
  'mrt-lbb': ['4'],
  'mrt-ftm': ['33'],
  'mrt-cpr': ['32'],
  'mrt-hjn': ['34'],
  'mrt-bla': ['35'],
  'mrt-blm': ['36'],
  'mrt-ssm': ['5'],
  'mrt-sny': ['37'],
  'mrt-ist': ['38'],
  'mrt-bnh': ['39'],
  'mrt-stb': ['40'],
  'mrt-dka': ['41'],
  'mrt-bhi': ['6'],
};

/** The ids of stations that have left the network. Calls there are dropped from every source and feed. */
export const closedStations: string[] = [];

/** MRT and LRT list no arrival where a train ends. These are the estimated seconds from the station before. */
export const secondsIntoTerminus: Record<string, number> = {
  'mrt-lbb': 190,
  'mrt-blm': 160,
  'mrt-bhi': 180,
  'lrt-dka': 180,
  'lrt-jtm': 240,
  'lrt-har': 420,
};
