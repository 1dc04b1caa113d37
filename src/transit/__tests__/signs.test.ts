import { lines } from '../../../data/lines';
import { signOf, skippedBetween } from '../signs';

const ids = codes => codes.split(' ').map(code => `krl-${code}`);
function sign(code, stops, from) {
  const line = lines.find(each => each.code === code);
  const rest = ids(stops).slice(stops.split(' ').indexOf(from));
  const skipped = rest.slice(1).flatMap((id, i) => skippedBetween(line, rest[i], id));
  return signOf(line, rest[0], rest.slice(1), skipped);
}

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

it.each([
  ['C', 'jng mtr mri sud', 'jng', 'krl-mri', false],
  ['C', 'jng mtr mri sud', 'mri', undefined, false],
  ['C', 'jng mtr mri sud sudb', 'sud', undefined, false],
  ['C', 'jng mtr mri', 'jng', undefined, false],
  ['C', 'kmt gst pse kmo', 'gst', 'krl-pse', false],
  ['C', 'rjw kmo gst kmt', 'kmo', 'krl-pse', true],
  ['C', 'rjw kmo gst kmt', 'gst', undefined, false],
  ['B', 'teb mri cki', 'teb', undefined, false],
])('signs a %s train calling at %s, at %s, via %s', (code, stops, from, viaId, skipsVia) => {
  expect(sign(code, stops, from)).toMatchObject({ viaId, skipsVia });
});
