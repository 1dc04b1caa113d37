import { estimatedDataset } from '../../../dev/testing/estimated';
import { createWording } from '../../../src/i18n/wording';
import { readEnd, readStation } from '../readStation';

const dataset = estimatedDataset();
const wording = createWording('en', dataset);
const read = text => readStation(dataset, wording, text);

let told;
beforeEach(() => {
  told = [];
  jest.spyOn(console, 'error').mockImplementation(line => told.push(line));
});
afterEach(() => jest.restoreAllMocks());

it.each([
  ['KRL-BOO', 'krl-boo'],
  ['Bogor', 'krl-boo'],
  ['blok m', 'mrt-blm'],
  ['Tj Priuk', 'krl-tpk'],
  ['lrt cawang', 'lrt-cwg'],
  ['THB', 'krl-thb'],
  ['dukuh atas bsi', 'lrt-dka'],
  ['jkt kota', 'krl-jakk'],
])('takes "%s" without a word', (text, id) => {
  expect([read(text), told]).toEqual([id, []]);
});

it('takes every station by the name that it prints', () => {
  const ids = dataset.stations.map(({ id }) => id);
  expect([ids.map(id => read(wording.station(id))), told]).toEqual([ids, []]);
});

it.each([
  ['mangarai', 'krl-mri', 'Took "mangarai" for KRL Manggarai (krl-mri).'],
  ['Bogr', 'krl-boo', 'Took "Bogr" for KRL Bogor (krl-boo).'],
  ['senen', 'krl-pse', 'Took "senen" for KRL Pasar Senen (krl-pse).'],
  ['Monas', 'krl-jua', 'Took "Monas" for KRL Juanda (krl-jua), near Monas.'],
  [
    'GBK',
    'mrt-ist',
    'Took "GBK" for MRT Istora (mrt-ist), near Gelora Bung Karno. You could also use MRT Senayan (mrt-sny) or KRL Palmerah (krl-plm).',
  ],
])('says what it took "%s" for', (text, id, line) => {
  expect([read(text), told]).toEqual([id, [line]]);
});

it('gives the place that a name meant', () => {
  expect(['uki', 'Halim'].map(text => readEnd(dataset, wording, text))).toEqual([
    { stationId: 'lrt-cwg', placeName: 'Universitas Kristen Indonesia' },
    { stationId: 'lrt-hal' },
  ]);
});

it.each([
  ['Surabaya', 'Unknown station "Surabaya".'],
  ['Cawang', '"Cawang" could be KRL Cawang (krl-cw) or LRT Cawang (lrt-cwg).'],
  ['dukuh atas bri', 'could be MRT Dukuh Atas (mrt-dka) or LRT Dukuh Atas (lrt-dka).'],
  ['Ancor', '"Ancor" could be LRT Pancoran (lrt-pan) or KRL Ancol (krl-ac).'],
  ['museum', '"museum" could be Museum Bank Indonesia or Museum Nasional.'],
  ['mrt sudirman', 'Did you mean MRT Dukuh Atas (mrt-dka) or KRL Sudirman (krl-sud) or'],
  ['Bogor Timur', 'Unknown station "Bogor Timur". Did you mean KRL Bogor (krl-boo) or'],
  ['Cibubur line', 'Name a station of the LRT Jabodebek Cibubur Line: LRT Dukuh Atas (lrt-dka), '],
  ['Karet', 'No KRL train stops at Karet. Use KRL BNI City (krl-sudb).'],
  ['bandara', 'its times are not in Sambung. Use KRL Manggarai (krl-mri) or'],
])('does not choose for "%s"', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
