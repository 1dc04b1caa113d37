import type { Tariff } from '../src/transit/dataset/tariffs';

/** Stations with the metres between them. A station that closes stays, since the track is still paid for. */
const KRL_TRACK = [
  'jakk 1487 jay 1020 mgb 1171 sw 707 jua 2198 gdd 1699 cki 1606 mri 2610 teb 1301 cw 1475 drn 1509 psmb',
  'psmb 1695 psm 3031 tnt 2460 lna 1029 up 2264 ui 1109 poc 2570 dpb 1741 dp 5084 cta 5197 bjd 4331 clt 7518 boo',
  'cta 3805 pdrg 2935 cbn 6527 nmo',
  'ckr 3482 tlm 3007 cit 3420 tb 4380 bkst 2448 bks 2520 kri 3097 cuk 1385 kldb 1305 bua 3100 kld 3395 jng',
  'jng 1367 mtr 1285 mri 3186 sud 471 sudb 2369 thb 3632 du 1230 ak 4102 kpb',
  'jng 1236 pok 1829 kmt 973 gst 1567 pse 1436 kmo 1901 rjw 1444 kpb',
  'thb 3191 plm 3737 kby 6218 pdj 2179 jmu 1974 sdm 4566 ru 2413 srp 1784 csk 2519 cc 1539 jtk 4429 prp',
  'prp 7025 cjt 2675 dar 3902 tej 2974 tgs 2651 cky 1853 mj 7293 ctr 9847 rk',
  'du 1700 grg 2036 psg 1514 tko 2434 boi 1152 rw 2504 kds 2548 pi 1800 bpr 2000 thi 1609 tng',
  'jakk 1364 kpb 2185 ac 1896 jis 2670 tpk',
];

// Each row has the fares to the stations above it, in hundreds of rupiah.
const MRT_FARES = {
  lbb: [],
  ftm: [40],
  cpr: [50, 40],
  hjn: [60, 50, 30],
  bla: [70, 60, 40, 30],
  blm: [80, 70, 50, 40, 30],
  ssm: [90, 70, 60, 50, 40, 30],
  sny: [100, 90, 70, 60, 50, 40, 30],
  ist: [110, 90, 80, 70, 60, 50, 40, 30],
  bnh: [120, 100, 90, 80, 70, 60, 50, 40, 30],
  stb: [130, 110, 90, 80, 70, 60, 60, 40, 30, 30],
  dka: [140, 120, 100, 90, 80, 70, 70, 50, 40, 30, 30],
  bhi: [140, 130, 110, 100, 90, 80, 70, 60, 50, 40, 40, 30],
};
const LRT_PEAK_FARES = {
  dka: [],
  set: [50],
  ras: [57, 50],
  kua: [71, 64, 50],
  pan: [85, 78, 64, 57],
  ckk: [99, 92, 78, 71, 57],
  cil: [106, 99, 85, 78, 64, 50],
  cwg: [113, 106, 92, 85, 71, 57, 50],
  hal: [134, 127, 120, 113, 92, 78, 71, 71],
  jbu: [162, 155, 141, 134, 120, 106, 99, 92, 71],
  ck1: [183, 176, 162, 155, 141, 127, 120, 113, 92, 64],
  ck2: [190, 183, 169, 162, 148, 134, 127, 120, 99, 71, 50],
  bek: [200, 200, 197, 190, 176, 162, 155, 148, 120, 92, 78, 71],
  jtm: [200, 200, 200, 200, 197, 183, 176, 169, 148, 120, 99, 92, 64],
  tmi: [148, 141, 134, 127, 113, 99, 92, 85, 106, 134, 155, 162, 190, 200],
  kam: [162, 155, 148, 141, 127, 113, 106, 99, 120, 148, 169, 176, 200, 200, 57],
  crc: [176, 169, 162, 155, 134, 120, 113, 113, 134, 162, 183, 190, 200, 200, 71, 57],
  har: [200, 200, 197, 190, 176, 162, 155, 148, 176, 200, 200, 200, 200, 200, 106, 92, 85],
};

const tableOf = (prefix: string, rows: Record<string, number[]>) => ({
  by: 'table' as const,
  stationIds: Object.keys(rows).map(code => `${prefix}-${code}`),
  rows: Object.values(rows).map(row => row.map(hundreds => 100 * hundreds)),
});

export const tariffs: Tariff[] = [
  {
    mode: 'KRL',
    checkedIn: '2026-07',
    payment: {
      en: 'A bank’s e-money card, KMT or QRIS Tap. No cash, and you need a balance of Rp5,000.',
      id: 'Kartu uang elektronik bank, KMT, atau QRIS Tap. Tidak bisa tunai, saldo minimal Rp5.000.',
    },
    prices: {
      by: 'distance',
      first: { metres: 25_000, rupiah: 3000 },
      further: { metres: 10_000, rupiah: 1000 },
      track: KRL_TRACK.map(run => run.split(' ')).map(words => ({
        stationIds: words.filter((_, i) => i % 2 === 0).map(code => `krl-${code}`),
        metres: words.filter((_, i) => i % 2 === 1).map(Number),
      })),
      cheaperPairs: ['ac', 'pi', 'pok', 'psg', 'sdm', 'sudb', 'tej'].map(code => ['krl-pdrg', `krl-${code}`]),
    },
  },
  {
    mode: 'MRT',
    checkedIn: '2026-09',
    payment: { en: 'A bank’s e-money card or QRIS Tap.', id: 'Kartu uang elektronik bank atau QRIS Tap.' },
    prices: tableOf('mrt', MRT_FARES),
  },
  {
    mode: 'LRT',
    checkedIn: '2026-10',
    payment: { en: 'A bank’s e-money card or KMT.', id: 'Kartu uang elektronik bank atau KMT.' },
    prices: tableOf('lrt', LRT_PEAK_FARES),
    offPeak: { cap: 10_000, peakHours: [6, 7, 8, 16, 17, 18, 19] },
  },
];
