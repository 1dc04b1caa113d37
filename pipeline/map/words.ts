import type { Bilingual, Line, Mode } from '../../src/transit/model';

export const SYSTEMS: Record<Mode, string> = {
  KRL: 'KRL Commuterline',
  MRT: 'MRT Jakarta',
  LRT: 'LRT Jabodebek',
};

export const WORDS = {
  title: { id: 'Peta Kereta Jabodetabek', en: 'Greater Jakarta rail map' },
  bay: { id: 'Teluk Jakarta', en: 'Jakarta Bay' },
  legend: { id: 'Keterangan', en: 'Legend' },
  station: { id: 'Stasiun', en: 'Station' },
  interchange: { id: 'Stasiun transit', en: 'Interchange' },
  walk: { id: 'Jalan kaki: tap out, lalu bayar lagi', en: 'Walking link: tap out and pay again' },
  oneWay: { id: 'Berhenti hanya searah panah', en: 'Trains stop only in the arrow’s direction' },
  fewTrains: { id: 'Hanya beberapa kereta', en: 'A few trains only' },
  scale: { id: 'Peta skematis oleh Sambung, tanpa skala.', en: 'Schematic map by Sambung, not to scale.' },
} satisfies Record<string, Bilingual>;

export const SOURCES = 'Data: Shiori Labs, © OpenStreetMap contributors (ODbL 1.0).';

export const onlyTowards = (name: string): Bilingual => ({
  id: `Berhenti hanya arah ${name}`,
  en: `Stops only towards ${name}`,
});

export const lineName = ({ name, nameId = name }: Line): Bilingual => ({
  id: `Lin ${nameId}`,
  en: `${name} line`,
});
