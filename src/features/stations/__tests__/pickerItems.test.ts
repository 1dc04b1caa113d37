import { dotted, createWording } from '../../../i18n/wording';
import { bundledDataset as dataset } from '../../../store/useDataset';
import { browsingItems, matchingItems, stationNote } from '../pickerItems';

const [en, id] = ['en', 'id'].map(language => createWording(language, dataset));
const read = (items, wording) =>
  items.map(item =>
    item.kind === 'station'
      ? dotted(item.station.name, stationNote(dataset, wording, item))
      : `# ${dotted(item.title, item.note)}`,
  );
const listFor = (query, wording = en) => read(matchingItems(dataset, wording, query), wording);

it.each([
  ['THB', ['Tanah Abang · KRL · THB']],
  ['gbk', ['# Near Gelora Bung Karno (GBK)', 'Istora · MRT', 'Senayan · MRT', 'Palmerah · KRL']],
  [
    'tebet eco',
    [
      '# Near Tebet Eco Park',
      'Cikoko · LRT · exit C–F · walk to KRL Cawang',
      'Cawang · KRL · not the LRT station · walk to LRT Cikoko',
    ],
  ],
  ['karet', ['# Karet · No KRL train stops at Karet. Use this station:', expect.stringMatching(/^BNI City/)]],
  ['mangarai', ['# Did you mean…', 'Manggarai · KRL']],
  ['istora senayan', ['# Did you mean…', 'Istora · MRT', 'Senayan · MRT']],
])('lists "%s"', (query, lines) => {
  expect(listFor(query)).toEqual(lines);
});

it('says that the airport train is not covered, in the rider’s language', () => {
  expect(listFor('bandara', id)[0]).toMatch(
    /^# KA Bandara · .*tidak ada di Sambung\. Pakai salah satu stasiun ini:$/,
  );
});

it('names the mode under a recent station, and under no station of a line', () => {
  const [heading, recent, ...lines] = read(browsingItems(dataset, en, ['krl-gone', 'mrt-blm']), en);
  expect([heading, recent]).toEqual(['# Recent', 'Blok M · MRT']);
  expect(lines.filter(line => / · (KRL|MRT|LRT)/.test(line))).toEqual([]);
  expect(lines).toEqual(expect.arrayContaining(['Blok M', 'Setiabudi · Not the LRT station']));
});
