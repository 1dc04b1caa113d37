import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedDataset, recordedFacts } from '../../../dev/testing/recorded';
import { buildCourse } from '../courses';
import { guide, trackOf } from '../guidance';

const GUIDED = ['mri', 'thb', 'du', 'kpb', 'jakk', 'jng', 'cta', 'sud', 'sudb', 'cw']
  .map(code => `krl-${code}`)
  .concat('lrt-cwg', 'lrt-ckk', 'lrt-dka', 'mrt-dka');

/** Each kind of train, as it leaves each of its stations. */
const everyHeading = dataset =>
  dataset.file.patterns.flatMap(pattern => {
    const { stationIds, headingAt } = buildCourse(dataset, pattern);
    return stationIds.flatMap((stationId, call) =>
      (stationIds[call + 1] ?? stationId) === stationId ? [] : { stationId, ...headingAt(call) },
    );
  });

const distinct = trains => [
  ...new Map(
    trains.map(({ lineId, direction, previousId }) => [
      lineId + direction + previousId,
      { lineId, direction, previousId },
    ]),
  ).values(),
];

/** From any train to any other, so all that the planner can produce and more. */
function checkEveryChange(dataset) {
  const headings = everyHeading(dataset);
  const walks = dataset.stations.flatMap(({ id, linkedIds }) => linkedIds.map(toId => [id, toId]));
  for (const [stationId, toStationId] of [...GUIDED.map(id => [id, id]), ...walks]) {
    const isWalk = stationId !== toStationId;
    const onFoot = isWalk ? [undefined] : [];
    const arriving = headings
      .filter(each => each.aheadIds[0] === stationId)
      .map(each => ({ ...each, previousId: each.stationId }));
    for (const off of [...distinct(arriving), ...onFoot]) {
      for (const on of [...distinct(headings.filter(each => each.stationId === toStationId)), ...onFoot]) {
        const { stepsEn, stepsId } = guide(dataset, { stationId, toStationId, walkMinutes: 0 }, off, on);
        const [en, id] = [stepsEn.join(' '), stepsId.join(' ')];
        const move = { stationId, toStationId, off, on };
        expect({
          move,
          guided: stepsEn.length > 0,
          overreaches: /\blift\b|(track|platform) \d/.test(en),
          taps: [en.includes('Tap out'), en.includes('Tap in'), en.includes('paid separately')],
          figures: id.match(/\d+|\b[A-F]\b/g),
          hedges: id.match(/biasanya/g)?.length,
        }).toEqual({
          move,
          guided: true,
          overreaches: false,
          taps: [off, on, off && on].map(train => isWalk && Boolean(train)),
          figures: en.match(/\d+|\b[A-F]\b/g),
          hedges: en.match(/usually/g)?.length,
        });
      }
    }
  }
}

it('has steps in both languages for every change at an interchange, and leaves the tracks out of them', () => {
  checkEveryChange(estimatedDataset());
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it('has them for its rare patterns too', () => checkEveryChange(recordedDataset()));

  it('gives every train the track on record for it, and no other', () => {
    const fromNotes = [
      'thb du 1',
      'thb sudb 2',
      'thb plm 5/6',
      'du ak 1',
      'du thb 2',
      'du grg 5',
      'du rw 5',
      'cw teb 1',
      'cw drn 2',
    ]
      .map(row => row.split(' '))
      .map(([station, next, track]) => ({ station: `krl-${station}`, next_stop: `krl-${next}`, track }));
    const rows = [...recordedFacts('tracks'), ...fromNotes];
    for (const heading of everyHeading(recordedDataset())) {
      const { stationId, aheadIds, previousId } = heading;
      const row = rows.find(
        each =>
          each.station === stationId &&
          each.next_stop === aheadIds[0] &&
          (each.only_if_previous_stop || previousId) === previousId,
      );
      const found = trackOf(recordedDataset(), stationId, heading);
      expect([stationId, aheadIds[0], found?.track ?? found?.platform]).toEqual([
        stationId,
        aheadIds[0],
        row?.track.replace('/', '–'),
      ]);
    }
  });

  it('says "via" of no station behind any train', () => {
    const east = 'ckr tlm cit tb bkst bks kri cuk kldb bua kld jng';
    const approaches = {
      'krl-mri': [`${east} mtr mri`, 'jakk kpb ak du thb sudb sud mri'],
      'krl-pse': [`${east} pok kmt gst pse`, 'jakk kpb rjw kmo pse'],
    };
    const signed = everyHeading(recordedDataset()).filter(heading => heading.viaId);
    const untrue = signed.filter(({ stationId, aheadIds, viaId, skipsVia }) => {
      const way = approaches[viaId]
        .map(codes => codes.split(' ').map(code => `krl-${code}`))
        .find(ids => ids.slice(0, -1).includes(stationId));
      const movesAway = !way || way.slice(0, way.indexOf(stationId)).includes(aheadIds[0]);
      return movesAway || skipsVia === aheadIds.includes(viaId);
    });
    expect(signed).toHaveLength(259);
    expect(untrue).toEqual([]);
  });
});
