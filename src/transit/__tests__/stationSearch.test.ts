import fc from 'fast-check';
import { estimatedDataset } from '../../../dev/testing/estimated';
import { LANGUAGES } from '../../i18n';
import { createWording } from '../../i18n/wording';
import { MODES, stationsOn } from '../model';
import { createStationSearch, LONGEST_QUERY } from '../stationSearch';

const { stations, lines, file } = estimatedDataset();
const search = createStationSearch(estimatedDataset());
const idsFor = query => search(query).flatMap(match => match.stations.map(station => station.id));
const guessesIn = query => search(query).filter(match => match.guess);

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
  'krl-jakk': ['Beos', 'Kota Tua', 'kota', 'jkt kota', 'Jakkot'],
  'mrt-bnh': ['Benhil'],
  'krl-dp': ['Depok', 'Depok Lama'],
  'mrt-bhi': ['HI', 'Bundaran HI Bank Jakarta'],
  'krl-jis': ['JIS'],
  'lrt-tmi': ['Taman Mini', 'tmii'],
  'lrt-hal': ['Whoosh'],
  'krl-sud': ['Sudirman'],
  'krl-sudb': ['Sudirman Baru', 'bni'],
  'mrt-ssm': ['Sisingamangaraja'],
  'mrt-lbb': ['Lebak Bulus Grab', 'lebak bulus bank syariah indonesia', 'lebak bulus bsi'],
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
  expect(search('cawang').map(match => [match.stations[0].id, match.score])).toEqual([
    ['krl-cw', 0],
    ['lrt-cwg', 0],
  ]);
});

it('takes every station’s name and aliases as no guess', () => {
  for (const { id, name, aliases, modes } of stations) {
    for (const query of [name, ...aliases].map(each => `${modes[0]} ${each}`)) {
      expect([query, idsFor(query)[0], guessesIn(query)]).toEqual([query, id, []]);
    }
  }
});

it('reads "MRT Jakarta" as the mode', () => {
  expect(search('MRT Jakarta Setiabudi')).toEqual(search('mrt setiabudi'));
});

describe('a KRL code', () => {
  it('finds Tanah Abang alone for THB', () => {
    expect(search('THB')).toMatchObject([{ stations: [{ id: 'krl-thb' }], alias: 'THB' }]);
  });

  it('puts its station first, for all of them', () => {
    const ids = stations.filter(({ modes }) => modes.includes('KRL')).map(({ id }) => id);
    expect(ids.map(id => idsFor(id.slice('krl-'.length))[0])).toEqual(ids);
  });

  it('counts only whole and right, and other modes have none', () => {
    expect(['jmu', 'jm', 'jmux', 'lbb'].map(idsFor)).toEqual([['krl-jmu'], [], [], []]);
  });
});

describe('a place', () => {
  it.each([
    ['Monas', ['krl-jua']],
    ['GBK', ['mrt-ist', 'mrt-sny', 'krl-plm']],
    ['KRL GBK', ['krl-plm']],
    ['istiqlal', ['krl-jua']],
    ['bandara', ['krl-mri', 'krl-sudb', 'krl-du', 'krl-rw', 'krl-bpr']],
    ['soetta', ['krl-mri', 'krl-sudb', 'krl-du', 'krl-rw', 'krl-bpr']],
    ['karet', ['krl-sudb']],
    ['Stasiun Gambir', ['krl-jua']],
  ])('gives the stations for "%s", and no guess', (query, ids) => {
    expect([idsFor(query), guessesIn(query)]).toEqual([ids, []]);
  });

  it('is found by each of its names, behind nothing but a station of that name', () => {
    for (const place of file.places) {
      for (const name of [place.name, place.nameId ?? place.name, ...(place.aliases ?? [])]) {
        expect([name, search(name).find(match => match.place).place]).toEqual([name, place]);
        expect([name, idsFor(name)[0], guessesIn(name)]).toEqual([name, place.stationIds[0], []]);
      }
    }
  });

  it('stays out of the list for a station’s whole name', () => {
    expect(idsFor('sudirman')).toEqual(['krl-sud', 'krl-sudb']);
  });
});

describe('a line', () => {
  it('comes after the places for "Cibubur"', () => {
    expect(search('Cibubur').map(({ place, line }) => place?.stationIds[0] ?? line.id)).toEqual([
      'lrt-har',
      'lrt-har',
      'lrt-cibubur',
    ]);
  });

  it('is found by its name, and alone by its full name in either language', () => {
    for (const line of lines) {
      expect(search(line.name).map(match => match.line)).toContain(line);
      for (const language of LANGUAGES) {
        const name = createWording(language, estimatedDataset()).line(line.id);
        expect([name, idsFor(name), guessesIn(name)]).toEqual([name, stationsOn(line), []]);
      }
    }
  });
});

describe('a guess', () => {
  it('is marked as one', () => {
    expect(search('mangarai')).toMatchObject([{ stations: [{ id: 'krl-mri' }], guess: 'slip' }]);
  });

  it('is not made between the sponsors of Dukuh Atas', () => {
    expect(['dukuh atas bsi', 'dukuh atas bni'].map(idsFor)).toEqual([['lrt-dka'], ['mrt-dka']]);
  });

  it('is never made from three letters', () => {
    const letters = fc.string({ unit: fc.constantFrom(...'abdegiklmnprstu'), minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(letters, query => guessesIn(query).length === 0),
      { seed: 7, numRuns: 600 },
    );
  });
});

describe('a wrong or spare word', () => {
  it.each([
    ['mrt sudirman', ['mrt-dka', 'krl-sud', 'krl-sudb']],
    ['mrt sudriman', ['mrt-dka', 'krl-sud']],
    ['krl dukuh atas', ['krl-sud', 'krl-sudb', 'mrt-dka', 'lrt-dka']],
    ['istora senayan', ['mrt-ist', 'mrt-sny']],
    ['halte lrt cawang', ['lrt-cwg', 'lrt-ckk', 'krl-cw']],
    ['mau ke mangarai', ['krl-mri']],
    ['tugu monas', ['krl-jua']],
  ])('leaves guesses for "%s"', (query, ids) => {
    expect(idsFor(query)).toEqual(ids);
    expect(guessesIn(query)).toEqual(search(query));
  });

  it('loses no station', () => {
    for (const { id, name } of stations) {
      for (const query of [`dekat ${name}`, `${name} sekarang`]) {
        expect([query, idsFor(query)]).toEqual([query, expect.arrayContaining([id])]);
      }
    }
  });

  it('empties the list for no station with another mode’s name', () => {
    const queries = stations.flatMap(({ name }) => MODES.map(mode => `${mode} ${name}`));
    expect(queries.filter(query => idsFor(query).length === 0)).toEqual([]);
  });
});

it('refuses a text longer than any name', () => {
  expect(idsFor('bogor '.repeat(LONGEST_QUERY))).toEqual([]);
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
      const slipped = slip(name, place % name.length, letter);
      fc.pre(slipped.length > 3);
      expect(idsFor(slipped)).toContain(id);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 1500 });
});
