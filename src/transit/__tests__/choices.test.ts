import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, query } from '../../../dev/testing/smallNetwork';
import {
  including,
  isLastJourney,
  lastJourneyIn,
  laterStart,
  listsFrom,
  openingJourney,
  tagsAmong,
} from '../choices';
import { dayOf, toStamp } from '../clock';
import { dayList } from '../dayList';
import { tightChangesOf } from '../journey';
import { nearbyStarts, shortCutMetres } from '../nearby';
import { plan } from '../planner';
import { network, times } from './support';

const TUESDAY = dayOf(at('12:00'));
const small = network(
  [
    'red: a 06:00, b 06:30',
    'red: a 06:09, b 06:39',
    'red: a 07:00, b 07:30',
    'red: a 07:10, b 07:40',
    'red: a 07:20, b 07:47',
    'red: a 08:00, b 08:30',
    'red: a 23:00, b 23:30',
    ...['06', '07', '08'].map(hour => `blue: b ${hour}:50, c ${hour}:59`),
    'mrt: w 12:00, x 12:05',
  ],
  { walks: [['a', 'w', 7]] },
);
const from = (time, more) => query('a', 'c', time, more);

it('lists the last of the trains that meet one connection, and a tight one beside it', () => {
  expect(dayList(small, from('12:00'), TUESDAY).map(times)).toEqual([
    '06:09–06:59',
    '07:10–07:59',
    '07:20–07:59',
    '08:00–08:59',
  ]);
});

it('searches again when a way that was never offered leaves, since the offer may change', () => {
  const dataset = network([
    'red: a 07:30, b 07:35',
    'blue: b 07:50, z 08:00',
    'green: a 07:00, p 07:05, q 07:10',
    'grey: q 07:20, z 07:58',
    'pink: a 07:10, z 09:00',
  ]);
  expect(dayList(dataset, query('a', 'z', '12:00'), TUESDAY).map(times)).toEqual([
    '07:10–09:00',
    '07:30–08:00',
  ]);
});

it('runs on into the next morning, and names the last journey, not the last train', () => {
  const list = listsFrom(small, from('12:00'), TUESDAY, TUESDAY);
  expect(list.slice(3).map(journey => toStamp(journey.depart).slice(8))).toEqual([
    '12T08:00',
    '13T06:09',
    '13T07:10',
    '13T07:20',
  ]);
  expect(list.filter(journey => isLastJourney(small, from('12:00'), journey))).toEqual([
    lastJourneyIn(small, list, TUESDAY),
  ]);
});

it('calls no journey the last on estimated times', () => {
  const asked = query('krl-boo', 'krl-jakk', '12:00');
  const list = dayList(estimatedDataset(), asked, TUESDAY);
  expect(lastJourneyIn(estimatedDataset(), list, TUESDAY)).toBeUndefined();
  expect(isLastJourney(estimatedDataset(), asked, list.at(-1))).toBe(false);
});

it('offers a later start from ten minutes up, and none that adds a tight change', () => {
  const later = time => times(laterStart(small, from(time), plan(small, from(time))[0]));
  expect(['06:00', '07:00', '07:10'].map(later)).toEqual([undefined, '07:10–07:59', undefined]);
});

it.each([
  ['the roomy journey over a later, tight one', '08:00', '05:00', '07:10–07:59'],
  ['the tight one once the other has left', '08:00', '07:11', '07:20–07:59'],
  ['the earliest arrival once both have left', '08:00', '07:21', '08:00–08:59'],
  ['the day’s first arrival if that is too late', '06:00', '2027-01-11T07:00', '06:00–06:59'],
])('to arrive by a time, opens on %s', (_, by, now, expected) => {
  const journey = openingJourney(small, from(by, { kind: 'arrive' }), at(now));
  expect([times(journey), journey.serviceDay]).toEqual([expected, TUESDAY]);
});

it('gives a walk alone no list, and starts it in time to arrive', () => {
  const asked = query('a', 'w', '08:00', { kind: 'arrive', extra: 3 });
  expect([dayList(small, asked, TUESDAY), plan(small, asked).map(times)]).toEqual([[], ['07:50–08:00']]);
});

describeWithRecords('on the feed of 2026-12-28', () => {
  const lead = (...asked) => plan(recordedDataset(), query(...asked))[0];
  const list = (...ends) => dayList(recordedDataset(), query(...ends, '12:00'), TUESDAY);

  it('loses no train between two others', () => {
    expect(list('krl-bks', 'krl-jakk').map(times)).toContain('07:14–08:16');
    expect(times(list('krl-mri', 'lrt-tmi').at(-1))).toMatch(/^23:05/);
    expect(times(list('krl-boo', 'krl-jakk').at(-1))).toMatch(/^23:13/);
  });

  it('reaches Sudirman from Bojonggede by 08:30 on the 07:21, with the tight 07:29 beside it', () => {
    const chosen = lead('krl-bjd', 'krl-sud', '08:30', { kind: 'arrive' });
    const beside = list('krl-bjd', 'krl-sud').find(journey => journey.depart > chosen.depart);
    expect([chosen, beside].map(each => `${times(each).slice(0, 5)} ${tightChangesOf(each)}`)).toEqual([
      '07:21 0',
      '07:29 1',
    ]);
  });

  it('starts the LRT at 05:35 on collective leave', () => {
    expect(times(lead('lrt-har', 'lrt-dka', '2027-02-05T04:00'))).toMatch(/^05:35/);
  });

  it('pays no second fare from Matraman to Kampung Bandan', () => {
    const { legs } = lead('krl-mtr', 'krl-kpb', '17:36');
    expect(legs.slice(1).map(leg => leg.fromId)).toEqual(legs.slice(0, -1).map(leg => leg.toId));
  });

  it('tags Fewer transfers only where the count on screen is lower', () => {
    const tagged = (...asked) => {
      const offered = plan(recordedDataset(), query(...asked));
      return [offered.length, times(tagsAmong(including([], offered), offered).fewerTransfers)];
    };
    expect(tagged('krl-jay', 'lrt-dka', '13:30')).toEqual([2, undefined]);
    expect(tagged('krl-du', 'krl-pi', '21:20')).toEqual([2, '21:54–22:11']);
  });

  it('tags as Fastest the last to leave of those that arrive soonest', () => {
    const offered = plan(recordedDataset(), query('krl-boo', 'krl-kmo', '17:00'));
    expect(times(tagsAmong(including(list('krl-boo', 'krl-kmo'), offered), offered).fastest)).toBe(
      '17:12–18:51',
    );
  });

  it('offers no later start from Ciliwung to Klender Baru that adds a transfer and a tight change', () => {
    const asked = query('lrt-cil', 'krl-kldb', '21:30');
    expect(laterStart(recordedDataset(), asked, plan(recordedDataset(), asked)[0])).toBeUndefined();
  });

  it('offers Palmerah’s 00:02 from Istora only while an ojek can get there', () => {
    const starts = time =>
      nearbyStarts(recordedDataset(), query('mrt-ist', 'krl-srp', `2027-01-16T${time}`)).map(
        ({ journey }) => `${journey.originId} ${times(journey)}`,
      );
    expect([starts('23:40'), starts('23:55')]).toEqual([['krl-plm 00:02–00:32'], []]);
  });

  it('gives the distance from Matraman to Pondok Jati, and none for a short ride or a long way', () => {
    const metres = (...ends) => shortCutMetres(recordedDataset(), lead(...ends, '12:00'));
    expect(metres('krl-mtr', 'krl-pok')).toBeCloseTo(480, -1);
    expect([metres('krl-sw', 'krl-jua'), metres('krl-boo', 'krl-jakk')]).toEqual([undefined, undefined]);
  });
});
