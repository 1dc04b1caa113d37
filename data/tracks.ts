// Each comes from a rider’s notes or the press, and is only the usual one. Add none from a guess.
import type { Track } from '../src/transit/dataset/guides';

/** KRL station codes: by station, and then by the train's next stop. */
type ByNextStop<T> = Record<string, Record<string, T>>;

const TRACKS: ByNextStop<string> = {
  bpr: { pi: '4', thi: '3' },
  clt: { bjd: '2', boo: '1' },
  csk: { cc: '1', srp: '2' },
  cta: { bjd: '2', dp: '1', pdrg: '2' },
  ctr: { mj: '2', rk: '1' },
  cuk: { kldb: '3–4', kri: '1–2' },
  dar: { cjt: '1', tej: '2' },
  dp: { dpb: '1' },
  dpb: { dp: '3', poc: '1' },
  du: { ak: '1', thb: '2', grg: '5', rw: '5' },
  gst: { kmt: '1', pse: '2' },
  jay: { jakk: '1', mgb: '2' },
  jng: { mtr: '2', pok: '5' },
  kby: { pdj: '1', plm: '2' },
  kmo: { gst: '1', rjw: '2' },
  kri: { bks: '1', cuk: '2' },
  mj: { cky: '2', ctr: '1' },
  mri: { cki: '9–10', teb: '11–12', mtr: '3–4', sud: '1–2' },
  pdj: { jmu: '1', kby: '2' },
  plm: { kby: '1', thb: '2' },
  prp: { cjt: '1–2', jtk: '3–4' },
  psm: { psmb: '1–2', tnt: '3–4' },
  sdm: { jmu: '2', ru: '1' },
  sud: { mri: '2', sudb: '1' },
  thb: { du: '1', sudb: '2', plm: '5–6' },
  ui: { poc: '1', up: '2' },
};

/** Where the sources number the platforms, and not the tracks. */
const PLATFORMS: ByNextStop<string> = { cw: { teb: '1', drn: '2' } };

const ground = { en: 'Ground floor', id: 'Lantai dasar' };
const top = { en: 'Top level', id: 'Lantai paling atas' };
const upper = { en: 'Upper platforms', id: 'Peron atas' };
const lower = { en: 'Lower platforms', id: 'Peron bawah' };
const newBuilding = { en: 'New building', id: 'Gedung baru' };
const oldBuilding = { en: 'Old building', id: 'Gedung lama' };

const AREAS: ByNextStop<Track['area']> = {
  mri: { sud: ground, mtr: ground, cki: top, teb: top },
  thb: { du: newBuilding, sudb: newBuilding, plm: oldBuilding },
  kpb: { ac: upper, ak: lower, rjw: lower },
};

const tables = [TRACKS, PLATFORMS, AREAS];
const keysOf = (records: (object | undefined)[]) => Object.keys(Object.assign({}, ...records));

export const tracks: Track[] = [
  { stationId: 'krl-jng', nextId: 'krl-kld', previousId: 'krl-mtr', track: '1' },
  { stationId: 'krl-kpb', nextId: 'krl-jakk', previousId: 'krl-ac', area: upper },
  ...keysOf(tables).flatMap(station =>
    keysOf(tables.map(table => table[station])).map(next => ({
      stationId: `krl-${station}`,
      nextId: `krl-${next}`,
      track: TRACKS[station]?.[next],
      platform: PLATFORMS[station]?.[next],
      area: AREAS[station]?.[next],
    })),
  ),
];
