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
    en: 'Platforms and exits: Shiori Labs, detik, Katadata, Tirto, Republika, Kompas and Jakarta’s transport office.',
    id: 'Peron dan pintu keluar: Shiori Labs, detik, Katadata, Tirto, Republika, Kompas, dan Dinas Perhubungan Jakarta.',
  },
  {
    en: 'The dataset is under the Open Database License (ODbL) 1.0.',
    id: 'Kumpulan data ini berlisensi Open Database License (ODbL) 1.0.',
  },
];
