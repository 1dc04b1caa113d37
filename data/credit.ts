import type { Bilingual } from '../src/transit/model';

/** Travels in every dataset, and shows on the About page. */
export const credit: Bilingual[] = [
  {
    en: 'Timetables: KAI Commuter, MRT Jakarta and LRT Jabodebek, as collected by Shiori Labs (ShioriLabs/commute, ODbL 1.0).',
    id: 'Jadwal: KAI Commuter, MRT Jakarta, dan LRT Jabodebek, dihimpun oleh Shiori Labs (ShioriLabs/commute, ODbL 1.0).',
  },
  {
    en: 'Coordinates: © OpenStreetMap contributors (ODbL 1.0).',
    id: 'Koordinat: © kontributor OpenStreetMap (ODbL 1.0).',
  },
  {
    en: 'Recordings and cross-checks: Open-KRL (open-krl/pipeline, CC BY 4.0), Mqdd27/peron, MuhammadNafishZaldinanda/gtfs-lrt-jabodebek and transportforbandung/Gapeka-parser.',
    id: 'Rekaman dan pembanding: Open-KRL (open-krl/pipeline, CC BY 4.0), Mqdd27/peron, MuhammadNafishZaldinanda/gtfs-lrt-jabodebek, dan transportforbandung/Gapeka-parser.',
  },
  {
    en: 'Tracks, exits and places: Shiori Labs, station signs, detik, Katadata, Tirto, Republika, Kompas and Jakarta’s transport office. The list of places is model-compiled.',
    id: 'Jalur, pintu keluar, dan tempat: Shiori Labs, papan petunjuk stasiun, detik, Katadata, Tirto, Republika, Kompas, dan Dinas Perhubungan Jakarta. Daftar tempat disusun oleh model AI.',
  },
  {
    en: 'Fares: the operators’ tariffs. KRL distances as captured by langitbirugm (Kaggle, CC BY-SA 4.0), read in lippbyte/smartroute-app, with figures from Shiori Labs and Gapeka-parser.',
    id: 'Tarif: tarif resmi operator. Jarak KRL direkam oleh langitbirugm (Kaggle, CC BY-SA 4.0), dibaca dari lippbyte/smartroute-app, dilengkapi angka dari Shiori Labs dan Gapeka-parser.',
  },
  {
    en: 'The dataset is under the Open Database License (ODbL) 1.0.',
    id: 'Kumpulan data ini berlisensi Open Database License (ODbL) 1.0.',
  },
];
