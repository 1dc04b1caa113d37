import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, route } from '../../../dev/testing/smallNetwork';
import { guide } from '../guidance';
import { itineraryOf } from '../itinerary';
import { plan } from '../planner';
import { signOf } from '../signs';

const GUIDED = ['mri', 'thb', 'du', 'kpb', 'jakk', 'jng', 'cta', 'sud', 'sudb', 'cw']
  .map(code => `krl-${code}`)
  .concat('lrt-cwg', 'lrt-ckk', 'lrt-dka', 'mrt-dka');

/** The tracks or platforms on record, by station and the train's next stop. */
const TRACKS = {
  'krl-mri': { 'krl-sud': '1 or 2', 'krl-mtr': '3 or 4', 'krl-cki': '9 or 10', 'krl-teb': '11 or 12' },
  'krl-thb': { 'krl-du': '1', 'krl-sudb': '2', 'krl-plm': '5 or 6' },
  'krl-du': { 'krl-ak': '1', 'krl-thb': '2', 'krl-grg': '5', 'krl-rw': '5' },
  'krl-jng': { 'krl-mtr': '2', 'krl-mtr krl-kld': '1' },
  'krl-cta': { 'krl-dp': '1', 'krl-bjd': '2', 'krl-pdrg': '2' },
  'krl-cw': { 'krl-teb': '1', 'krl-drn': '2' },
};

/** Each kind of train that arrives at a station, and each that leaves it. */
function trainsAt(dataset, stationId) {
  const [arriving, leaving] = [new Map(), new Map()];
  for (const { line, stations } of dataset.file.patterns.flatMap(pattern => pattern.sections)) {
    const ids = stations.map(station => dataset.stations[station].id);
    const i = ids.indexOf(stationId);
    const add = (trains, hop) => {
      const train = { ...signOf(dataset.lines[line], ids, hop), fromId: ids[i - 1], nextId: ids[hop + 1] };
      trains.set(JSON.stringify(train), train);
    };
    if (i > 0) add(arriving, i - 1);
    if (i >= 0 && i + 1 < ids.length) add(leaving, i);
  }
  return { arriving: [...arriving.values()], leaving: [...leaving.values()] };
}

/** From any train to any other, so all that the planner can produce and more. */
function checkEveryChange(dataset) {
  const walks = dataset.file.walks.map(walk =>
    [walk.from, walk.to].map(station => dataset.stations[station].id),
  );
  for (const [stationId, toStationId] of [...GUIDED.map(id => [id, id]), ...walks]) {
    const isWalk = stationId !== toStationId;
    const onFoot = isWalk ? [undefined] : [];
    for (const off of [...trainsAt(dataset, stationId).arriving, ...onFoot]) {
      for (const on of [...trainsAt(dataset, toStationId).leaving, ...onFoot]) {
        const { stepsEn, stepsId } = guide(dataset, { stationId, toStationId, walkMinutes: 0 }, off, on);
        const [en, id] = [stepsEn.join(' '), stepsId.join(' ')];
        const track =
          on && (TRACKS[toStationId]?.[on.nextId] ?? TRACKS[toStationId]?.[`${on.fromId} ${on.nextId}`]);
        const signed = on && `Follow the signs to ${dataset.station(on.direction).name}`;
        expect({
          stationId,
          toStationId,
          off,
          on,
          enough: stepsEn.length >= 2 && !/[{}]|\blift\b/.test(en + id),
          track: [...en.matchAll(/(?:track|platform) (\d+(?: or \d+)?)/g)].at(-1)?.[1],
          signs: en.includes(signed),
          taps: [en.includes('Tap out'), en.includes('Tap in')],
          figures: id.match(/\d+|\b[A-F]\b/g),
          hedges: id.match(/biasanya/g)?.length,
        }).toEqual({
          stationId,
          toStationId,
          off,
          on,
          enough: true,
          track,
          signs: Boolean(on && !track),
          taps: [isWalk && Boolean(off), isWalk && Boolean(on)],
          figures: en.match(/\d+|\b[A-F]\b/g),
          hedges: en.match(/usually/g)?.length,
        });
      }
    }
  }
}

it('has steps in both languages for every change at an interchange, with this direction’s tracks only', () => {
  checkEveryChange(estimatedDataset());
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it('has them for its rare patterns too', () => checkEveryChange(recordedDataset()));
});

it('guides from Bogor to Nambo through the underpass at Citayam', () => {
  const trip = route('krl-boo', 'krl-nmo');
  const [, change] = itineraryOf(estimatedDataset(), trip, plan(estimatedDataset(), trip, at('07:00'))[0]);
  expect(change.stepsEn).toEqual([
    'Stay inside the gates.',
    'Take the underpass, usually to platform 2.',
    'Trains to Bogor and to Nambo usually share that platform.',
    'Check the train’s sign: Nambo.',
  ]);
});
