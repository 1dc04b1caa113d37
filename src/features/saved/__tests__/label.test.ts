import { createWording } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { defaultLabel, LABEL_LIMIT } from '../label';

it.each([
  [['Bogor', 'Jakarta International Stadium'], 'Bogor → Jakarta International Stadium'],
  [['Jakarta International Stadium', 'Universitas Indonesia'], 'JIS → Universitas Indonesia'],
  [['Universitas Pancasila', 'Jakarta International Stadium'], 'Universitas Pancasila → JIS'],
  [['Universitas Pancasila', 'Universitas Indonesia'], 'Universitas Pancasila → UI'],
  [
    ['Bandar Udara Internasional Soekarno Hatta', 'Bandar Udara Internasional Halim Perdanakusuma'],
    'BUISH → BUIHP',
  ],
])('names %j "%s"', (names, label) => {
  expect(defaultLabel(names)).toBe(label);
});

it('gives every pair of stations a name of its own that fits', () => {
  const dataset = useDataset.getState();
  const wording = createWording('en', dataset);
  const names = dataset.stations.map(({ id }) => wording.station(id));
  const labels = names.flatMap(from => names.filter(to => to !== from).map(to => defaultLabel([from, to])));
  expect(labels.filter(label => label.length > LABEL_LIMIT)).toEqual([]);
  expect(new Set(labels).size).toBe(labels.length);
});
