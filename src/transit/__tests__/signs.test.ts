import { lines } from '../../../data/lines';
import { signOf } from '../signs';

const ids = codes => codes.split(' ').map(code => `krl-${code}`);
const sign = (code, stops, from) =>
  signOf(
    lines.find(line => line.code === code),
    ids(stops),
    stops.split(' ').indexOf(from),
  );

it.each([
  ['B', 'boo clt bjd cta dp', 'jakk jakk jakk jakk'],
  ['B', 'nmo cbn pdrg cta dp', 'jakk jakk jakk jakk'],
  ['B', 'poc dpb dp', 'boo boo'],
  ['B', 'dp cta pdrg cbn nmo', 'nmo nmo nmo nmo'],
  ['R', 'thb plm srp', 'rk rk'],
  ['TP', 'tpk jis ac kpb jakk', 'jakk jakk jakk jakk'],
  ['C', 'kld jng mtr mri sud sudb thb du ak kpb', 'mri mri thb thb thb thb kpb kpb kpb'],
  ['C', 'kld jng mtr mri', 'mri mri mri'],
  ['C', 'kld jng pok kmt gst pse kmo rjw kpb jakk', 'pse pse kpb kpb kpb kpb kpb kpb jakk'],
  ['C', 'kpb ak du thb sudb sud mri mtr jng bks tb', 'mri mri mri mri mri mri bks bks bks ckr'],
  ['C', 'jakk kpb rjw kmo gst kmt pok jng bks', 'jng jng jng jng jng jng jng bks'],
])('heads a %s train calling at %s for %s', (code, stops, directions) => {
  expect(
    stops
      .split(' ')
      .slice(0, -1)
      .map(from => sign(code, stops, from).direction),
  ).toEqual(ids(directions));
});

it('signs a loop train by the side that it runs through, and no other train', () => {
  const trains = [
    ['C', 'jng mtr mri sud'],
    ['C', 'rjw kmo gst jng'],
    ['C', 'jng mtr mri'],
    ['B', 'teb mri cki'],
  ];
  expect(trains.map(([code, stops]) => sign(code, stops, stops.slice(0, 3)).viaId)).toEqual([
    'krl-mri',
    'krl-pse',
    undefined,
    undefined,
  ]);
});
