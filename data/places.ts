// Model-compiled from the notes and station signs of Shiori Labs' Commute (ODbL 1.0) and from press reports.
import type { Place } from '../src/transit/dataset/places';

/** Each name may be followed by the others that riders type, after slashes. */
const near = (stationIds: string, names: string[], exit?: string): Place[] =>
  names.map(spellings => {
    const [name, ...aliases] = spellings.split(' / ');
    return {
      name,
      ...(aliases.length > 0 && { aliases }),
      stationIds: stationIds.split(' '),
      ...(exit && { exit }),
    };
  });

const landmarks: Place[] = [
  // KRL
  near('krl-jakk', ['Kota Tua / Fatahillah', 'Museum Bank Indonesia']),
  near('krl-jua', ['Monas / Monumen Nasional', 'Museum Nasional / Museum Gajah']),
  near('krl-jua', ['Masjid Istiqlal', 'Katedral Jakarta']),
  near('krl-cki', ['Taman Ismail Marzuki / TIM', 'Taman Suropati']),
  near('krl-tnt', ['AEON Mall Tanjung Barat']),
  near('krl-poc', ['Margo City']),
  near('krl-boo', ['Kebun Raya Bogor']),
  near('krl-bks', ['Summarecon Mall Bekasi']),
  near('krl-cuk', ['Terminal Pulo Gebang'], 'B'),
  near('krl-thb', ['Pasar Tanah Abang']),
  near('krl-kpb', ['Mangga Dua']),
  near('krl-rjw', ['JIExpo Kemayoran / PRJ / Jakarta Fair']),
  near('krl-jmu', ['Bintaro Jaya Xchange / BXC']),
  // MRT
  near('mrt-ftm', ['RSUP Fatmawati']),
  near('mrt-cpr', ['RS Setia Mitra']),
  near('mrt-blm', ['Blok M Plaza']),
  near('mrt-ssm', ['Sekretariat ASEAN', 'Al Azhar / Masjid Al Azhar', 'RS Pusat Pertamina / RSPP']),
  near('mrt-sny', ['Senayan City', 'fX Sudirman']),
  near('mrt-ist mrt-sny krl-plm', ['Gelora Bung Karno / GBK']),
  near('mrt-ist', ['Jakarta Convention Center / JCC', 'SCBD', 'Polda Metro Jaya']),
  near('mrt-bhi', ['Grand Indonesia', 'Plaza Indonesia']),
  // LRT Jabodebek
  near('lrt-ras', ['Plaza Festival', 'GOR Soemantri Brodjonegoro', 'RS MMC'], 'B'),
  near('lrt-ras', ['Kuningan City'], 'C'),
  near('lrt-kua', ['Mega Kuningan'], 'C'),
  near('lrt-kua', ['Kota Kasablanka / Kokas']),
  near('lrt-pan', ['SMESCO'], 'A–B'),
  near('lrt-ckk krl-cw', ['Tebet Eco Park'], 'C–F'),
  near('lrt-ckk', ['Eka Hospital MT Haryono'], 'C–F'),
  near('lrt-cwg', ['RSPON Mahar Mardjono'], 'A–C'),
  near('lrt-cwg', ['Universitas Kristen Indonesia / UKI'], 'E'),
  near('lrt-hal', ['Whoosh Halim / KCIC / Kereta cepat'], 'A'),
  near('lrt-bek', ['Revo Mall', 'Pakuwon Mall Bekasi'], 'C'),
  near('lrt-tmi', ['Taman Mini Indonesia Indah / TMII', 'Tamini Square', 'RS Ridwan Meuraksa'], 'A'),
  near('lrt-kam', ['Terminal Kampung Rambutan'], 'A'),
  near('lrt-har', ['Buperta Cibubur', 'Lippo Icon Cibubur / Cibubur Junction'], 'A'),
].flat();

/** Riders ask for these as stations, but none of our trains goes there. */
const unserved: Place[] = [
  {
    name: 'Airport train',
    nameId: 'KA Bandara',
    aliases: ['Bandara', 'Bandara Soekarno-Hatta', 'Bandara Soetta', 'Soekarno-Hatta Airport', 'CGK'],
    stationIds: ['krl-mri', 'krl-sudb', 'krl-du', 'krl-rw', 'krl-bpr'],
    note: {
      en: 'The train to Soekarno-Hatta has its own gates and fare, and its times are not in Sambung.',
      id: 'Kereta ke Soekarno-Hatta punya gate dan tarif sendiri. Jadwalnya tidak ada di Sambung.',
    },
  },
  {
    name: 'Karet',
    stationIds: ['krl-sudb'],
    note: { en: 'No KRL train stops at Karet.', id: 'KRL tidak berhenti di Karet.' },
  },
  {
    name: 'Gambir',
    stationIds: ['krl-jua'],
    note: {
      en: 'No KRL train stops at Gambir, and the footpath from Gondangdia is reported closed.',
      id: 'KRL tidak berhenti di Gambir, dan akses jalan kaki dari Gondangdia kabarnya ditutup.',
    },
  },
];

export const places: Place[] = [...unserved, ...landmarks];
