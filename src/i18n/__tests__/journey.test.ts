import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, query, smallDataset } from '../../../dev/testing/smallNetwork';
import { unmarkedDayOf } from '../../transit/choices';
import { itineraryOf } from '../../transit/itinerary';
import { plan } from '../../transit/planner';
import { fullText, shareText } from '../journey';
import { createWording } from '../wording';

const small = smallDataset(
  [
    'red: a 07:00, b 07:05',
    'blue: b 07:09, c 07:20',
    'blue: b 07:39, c 07:50',
    'red: a 07:31, b 07:36',
    'red: b 07:10, d 07:20',
    'red: a 24:20, b 24:30 > blue: b 24:31, e 24:40',
    'red: e 04:00, d 04:10, c 04:20, b 04:30, a 04:40',
  ],
  { walks: [['c', 'e', 7]], holidays: ['2027-03-08'], collectiveLeave: ['2027-02-05'] },
);

function read(from, to, time, { dataset = small, language = 'en', now = time, words = fullText } = {}) {
  const asked = query(from, to, time);
  const [journey] = plan(dataset, asked);
  return words(
    createWording(language, dataset),
    itineraryOf(dataset, asked, journey),
    unmarkedDayOf(asked, journey, at(now)),
  );
}

it('calls under two spare minutes tight, and says what missing the train costs', () => {
  expect(read('a', 'c', '07:00')).toContain('Walk 3 min · Tight');
  expect(read('a', 'c', '07:00')).toContain('If you miss the 07:09, take the 07:39 and arrive at 07:50.');
  expect(read('a', 'c', '07:00', { language: 'id' })).toContain('Jika ketinggalan kereta 07:09');
  expect(read('a', 'd', '07:00')).toContain('Walk 3 min · 2 min to spare');
  expect(read('a', 'd', '07:00', { language: 'id' })).toContain('Jalan 3 mnt · tunggu 2 mnt');
});

it('names the way after a missed train where it is another, and says when there is none', () => {
  expect(read('a', 'c', '07:30')).toContain(
    'If you miss the 07:39, take the 00:31 towards E and arrive at 00:47.',
  );
  expect(read('a', 'd', '07:00')).toContain('The 07:10 is the night’s last connection from here.');
});

it('names the new line at a station without guidance, but never the line that the rider is on', () => {
  expect(read('a', 'c', '07:00')).toContain('Change to the KRL blue Line.');
  expect(read('a', 'd', '07:00')).toContain('Get off, and take another train.');
});

it('says to stay on board where the train changes number, and names no destination twice', () => {
  expect(read('a', 'e', '23:00').split('\n').slice(1, 6)).toEqual([
    '  00:20 Board at A',
    '    Towards E · KRL red Line · Train 6A to B · 1 stop · 10 min',
    '  00:31 Stay on board at B',
    '    Towards E · KRL blue Line · Train 6B · 1 stop · 9 min',
    '  00:40 Get off at E',
  ]);
});

it('says "+1 day" once, until the clock has passed midnight', () => {
  const marks = now => read('a', 'c', '23:59', { now }).split('+1 day').length - 1;
  expect(['2027-01-10T12:00', '23:59', '2027-01-13T00:00'].map(marks)).toEqual([1, 1, 0]);
});

it('names the timetable, and the reason where it is not the date’s own', () => {
  expect(read('a', 'b', '2027-01-16T00:10')).toMatch(/Sat 16 Jan.*Fri 15 Jan: weekday timetable/s);
  expect(read('a', 'b', '2027-03-08T07:00')).toContain('Mon 8 Mar is a national holiday');
  expect(read('a', 'b', '2027-02-05T07:00')).toContain('Fri 5 Feb is collective leave. We expect');
});

it('gives a walk alone no timetable and no fare', () => {
  expect(read('c', 'e', '12:00').split('\n')).toEqual([
    '12:00 – 12:07 · 7 min · On foot · Tue 12 Jan',
    '    Walk 7 min',
    'Minutes on foot are our estimates.',
  ]);
});

it('marks every estimated time, says why, and calls no connection the last', () => {
  const text = read('krl-boo', 'mrt-blm', '21:30', { dataset: estimatedDataset() });
  expect(text).toMatch(/^These times are estimates.*\n≈21:\d\d – ≈23:\d\d/);
  expect(text).not.toMatch(/[^≈]\d\d:\d\d|Train \d|\blast\b|Scheduled/);
});

describeWithRecords('on the feed of 2026-12-28', () => {
  const real = (from, to, time, more) => read(from, to, time, { dataset: recordedDataset(), ...more });

  it.each([
    ['krl-mri', 'krl-boo', '12:00', 'Board at Manggarai · Top level · Usually track 11–12'],
    ['krl-bjd', 'mrt-blm', '07:00', 'Board at Manggarai · Usually track 1–2'],
    [
      'krl-sud',
      'krl-du',
      '08:00',
      'Towards Tanah Abang · KRL Cikarang Loop Line · Train 5047 to Angke · 3 stops',
    ],
    ['krl-kmo', 'krl-bks', '12:00', 'via Pasar Senen (no stop there)'],
    ['krl-ac', 'krl-jis', '07:00', 'Let the 07:30 go: it does not stop at Jakarta International Stadium.'],
    ['krl-mri', 'krl-nmo', '12:00', 'Let any train to Bogor go: it takes the other branch.'],
    ['krl-boo', 'krl-kmo', '17:00', 'Let the 18:11 to Angke go: it ends before Kemayoran.'],
    ['krl-boo', 'krl-kmo', '17:00', 'If you miss the 18:16, take the 18:33 and arrive at 19:11.'],
    ['krl-du', 'krl-pi', '21:20', 'This train does not stop at Poris. Ride on to Batu Ceper and come back.'],
    ['krl-pse', 'krl-bks', '17:30', 'Only trains towards Kampung Bandan stop at Pasar Senen.'],
    ['krl-pse', 'krl-kmt', '17:30', 'Your next train does not stop at Pasar Senen, so go to Kemayoran'],
    ['krl-tng', 'krl-sud', '21:00', 'Let any earlier train to Duri go: it ends before Sudirman.'],
    ['krl-boo', 'krl-nmo', '07:00', 'Cross to the other platform, usually by the underpass.'],
  ])('%s to %s at %s says: %s', (from, to, time, words) => expect(real(from, to, time)).toContain(words));

  it('shares a journey in a few lines', () => {
    expect(real('krl-bjd', 'mrt-blm', '07:00', { words: shareText }).split('\n')).toEqual([
      'Bojonggede → Blok M',
      '07:00 – 08:20 · 1 h 20 min · 2 transfers · Tue 12 Jan · Rp12,000',
      '07:00 Bojonggede → 07:48 Manggarai · KRL Bogor Line · Towards Jakarta Kota',
      '07:56 Manggarai → 08:00 Sudirman · KRL Cikarang Loop Line · Towards Tanah Abang',
      'Walk 7 min → MRT Dukuh Atas',
      '08:07 MRT Dukuh Atas → 08:20 Blok M · MRT North-South Line · Towards Lebak Bulus',
      'Sambung · by the timetable, not live',
    ]);
  });
});
