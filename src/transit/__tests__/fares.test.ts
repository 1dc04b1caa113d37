import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedFacts } from '../../../dev/testing/recorded';
import { at, query } from '../../../dev/testing/smallNetwork';
import { dayOf } from '../clock';
import { chargesOf, totalOf } from '../fares';
import { plan } from '../planner';

const LINES = { krl: 'krl-bogor', mrt: 'mrt-north-south', lrt: 'lrt-cibubur' };

function charged(pairs, time = '07:00') {
  const legs = pairs.map(([fromId, toId]) => ({
    fromId,
    toId,
    lineId: LINES[fromId.slice(0, 3)],
    depart: at(time),
  }));
  return chargesOf(estimatedDataset(), { serviceDay: dayOf(at(time)), legs });
}

it('charges once for each operator from Bogor to Blok M', () => {
  const charges = chargesOf(
    estimatedDataset(),
    plan(estimatedDataset(), query('krl-boo', 'mrt-blm', '07:00'))[0],
  );
  expect([...charges.map(({ mode, rupiah }) => `${mode} ${rupiah}`), totalOf(charges)]).toEqual([
    'KRL 6000',
    'MRT 7000',
    13_000,
  ]);
});

it.each([
  ['05:59', 10_000],
  ['06:00', 20_000],
  ['08:59', 20_000],
  ['09:00', 10_000],
  ['19:59', 20_000],
  ['2027-01-16T07:00', 10_000],
  ['2027-02-05T07:00', 10_000],
])('charges Harjamukti to Dukuh Atas at %s Rp%i', (time, rupiah) => {
  expect(totalOf(charged([['lrt-har', 'lrt-dka']], time))).toBe(rupiah);
});

it.each(['krl', 'mrt', 'lrt'])('gives no total for a new %s station, but still the other fares', prefix => {
  const known = { krl: 'krl-boo', mrt: 'mrt-blm', lrt: 'lrt-har' }[prefix];
  const charges = charged([
    ['krl-dp', 'krl-sud'],
    [known, `${prefix}-new`],
  ]);
  expect([...charges.map(charge => charge.rupiah), totalOf(charges)]).toEqual([4000, undefined, undefined]);
});

describeWithRecords('beside the operators’ own figures', () => {
  it.each([
    ['krl-fares-recorded', 3302],
    ['mrt-fares', 78],
    ['lrt-peak-fares', 153],
  ])('matches all of %s, both ways', (name, count) => {
    const matching = recordedFacts(name).filter(({ from, to, fare }) =>
      [
        [from, to],
        [to, from],
      ].every(pair => totalOf(charged([pair])) === Number(fare)),
    );
    expect([matching.length, recordedFacts(name).length]).toEqual([count, count]);
  });
});
