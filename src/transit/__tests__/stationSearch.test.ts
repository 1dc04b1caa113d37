import fc from 'fast-check';
import { estimatedDataset } from '../../../dev/testing/estimated';
import { createStationSearch } from '../stationSearch';

const { stations } = estimatedDataset();
const search = createStationSearch(estimatedDataset());
const idsFor = query => search(query).map(match => match.station.id);

const typed = {
  'krl-mri': [
    'MANGGARAI',
    ' manggaraí ',
    'Stasiun Manggarai',
    'St. Manggarai',
    'st.manggarai',
    'mangarai',
    'manggaari',
    'nanggarai',
    'stasiunmanggarai',
  ],
  'krl-psm': ['Ps Minggu', 'ps.minggu', 'psminggu', 'Pasming', 'pasar minggu'],
  'krl-psmb': ['ps minggu baru'],
  'krl-pse': ['senen', 'pasar senin'],
  'krl-kpb': ['Kp Bandan'],
  'krl-tpk': ['Tj Priok', 'Tg. Priuk', 'Priuk'],
  'krl-thb': ['Tn Abang', 'Tanabang'],
  'krl-poc': ['Pd Cina', 'Pocin'],
  'krl-up': ['Univ Pancasila'],
  'krl-ui': ['UI', 'univ. indonesia'],
  'krl-bjd': ['Bojong Gede'],
  'krl-prp': ['Parungpanjang'],
  'lrt-jtm': ['Jati Mulya'],
  'lrt-ck1': ['Cikunir I', 'cikunir1'],
  'lrt-ck2': ['Cikunir II'],
  'krl-jakk': ['Beos', 'Kota Tua', 'kota'],
  'mrt-bnh': ['Benhil'],
  'krl-dp': ['Depok', 'Depok Lama'],
  'mrt-bhi': ['HI', 'Bundaran HI Bank Jakarta'],
  'krl-jis': ['JIS'],
  'lrt-tmi': ['Taman Mini', 'tmii'],
  'lrt-hal': ['Whoosh'],
  'krl-sud': ['Sudirman'],
  'krl-sudb': ['Sudirman Baru', 'bni'],
  'mrt-ssm': ['Sisingamangaraja'],
  'mrt-lbb': ['Lebak Bulus Grab', 'lebak bulus bank syariah indonesia'],
  'mrt-blm': ['Blok M BCA', 'blok-m', 'bca'],
  'mrt-stb': ['Setiabudi Astra', 'MRT Setiabudi'],
  'mrt-dka': ['Dukuh Atas BNI'],
  'lrt-dka': ['Dukuh Atas Bank Syariah Indonesia', 'dukuh atas (LRT)'],
  'lrt-cwg': ['Stasiun LRT Jabodebek Cawang'],
  'lrt-pan': ['Pancoran bank bjb'],
};

it.each(Object.entries(typed))('puts %s first for what riders type', (id, queries) => {
  expect(queries.map(query => [query, idsFor(query)[0]])).toEqual(queries.map(query => [query, id]));
});

it('scores two stations with one name alike', () => {
  expect(search('cawang').map(({ station, score }) => [station.id, score])).toEqual([
    ['krl-cw', 0],
    ['lrt-cwg', 0],
  ]);
});

it('points from Karet and Gambir to their neighbours', () => {
  expect(search('karet')).toMatchObject([{ station: { id: 'krl-sudb' }, insteadOf: 'Karet' }]);
  expect(idsFor('gambir')).toEqual(['krl-gdd', 'krl-jua']);
});

it.each(['Surabaya', '.*', '[a-z]+', '駅', 'constructor'])('finds nothing for "%s"', query => {
  expect(idsFor(query)).toEqual([]);
});

it('finds every station through any one slip of the finger', () => {
  const slips = [
    (name, i, letter) => name.slice(0, i) + letter + name.slice(i + 1),
    (name, i, letter) => name.slice(0, i) + letter + name.slice(i),
    (name, i) => name.slice(0, i) + name.slice(i + 1),
    (name, i) => name.slice(0, i) + name.charAt(i + 1) + name[i] + name.slice(i + 2),
  ];
  const property = fc.property(
    fc.constantFrom(...stations),
    fc.constantFrom(...slips),
    fc.nat(),
    fc.constantFrom(...'aeiknrsuz'),
    ({ id, name }, slip, place, letter) => {
      expect(idsFor(slip(name, place % name.length, letter))).toContain(id);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 1500 });
});
