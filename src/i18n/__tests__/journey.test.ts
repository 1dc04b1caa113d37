import { estimatedDataset } from '../../../dev/testing/estimated';
import { at, route, smallDataset } from '../../../dev/testing/smallNetwork';
import { dayOf } from '../../transit/clock';
import { plan } from '../../transit/planner';
import { journeyText, optionText, voiceFor } from '../journey';
import { createWording } from '../wording';

const small = smallDataset(
  [
    'red: a 07:00, b 07:05',
    'blue: b 07:09, c 07:20',
    'blue: b 07:39, c 07:50',
    'red: a 07:31, b 07:36',
    'red: b 07:10, d 07:20',
    'green: a 07:01, c 08:00',
    'red: a 24:20, b 24:30 > blue: b 24:31, e 24:40',
    'red: e 04:00, d 04:10, c 04:20, b 04:30, a 04:40',
  ],
  { walks: [['c', 'e', 7]], holidays: ['2027-03-08'] },
);

function read(from, to, time, { dataset = small, language = 'en' } = {}) {
  const voice = voiceFor(dataset, createWording(language, dataset), dayOf(at(time)));
  const journeys = plan(dataset, route(from, to), at(time));
  return {
    ...journeyText(voice, route(from, to), journeys[0], at(time)),
    options: journeys.map(journey => optionText(voice, journey, journeys[0])),
  };
}

it('calls under two spare minutes tight, and says what missing the train costs', () => {
  expect(read('a', 'c', '07:00').parts[1]).toMatchObject({
    badge: { label: 'Tight: 1 min to spare' },
    ifMissed: 'If you miss that train, you arrive at 07:50.',
  });
  expect(read('a', 'd', '07:00').parts[1]).toMatchObject({
    badge: { label: '2 min to spare' },
    ifMissed: undefined,
  });
  expect(read('a', 'c', '07:30').parts[1].ifMissed).toBe(
    'If you miss that train, you arrive at 00:47 (+1 day).',
  );
});

it('names the new line at a station without guidance, but never the line that the rider is on', () => {
  expect(['c', 'd'].map(to => read('a', to, '07:00').parts[1].steps[0])).toEqual([
    'Change to the KRL blue Line.',
    'Get off, and take the train to D.',
  ]);
});

it('says what an option gains', () => {
  expect(read('a', 'c', '07:00').options[1]).toMatchObject({
    title: 'Fewer transfers',
    gain: '1 transfer fewer',
  });
});

it('says to stay on board where the train changes number', () => {
  expect(read('a', 'e', '23:00').parts[0].sentences).toEqual([
    'At 00:20 (+1 day), board at A: KRL red Line · To B · Towards E · Train 7A.',
    'At B, stay on board. The train goes on as: KRL blue Line · To E · Towards E · Train 7B.',
    'Get off at E at 00:40 (+1 day), after 2 stops.',
  ]);
});

it('names the timetable, and the reason where it is not the date’s own', () => {
  expect(read('a', 'b', '07:00', { language: 'id' }).facts).toBe(
    'Tanpa transit · Sel 12 Jan · jadwal hari kerja',
  );
  expect(read('a', 'b', '2027-01-16T00:10').facts).toBe(
    'No transfers · Sat 16 Jan · weekday timetable of Fri 15 Jan',
  );
  expect(read('a', 'b', '2027-03-08T07:00').warnings).toEqual([
    'Mon 8 Mar is a national holiday, so the weekend timetable applies.',
  ]);
});

it('says that the night’s last connection has gone only when it has', () => {
  expect(['23:59', '00:20', '00:21', '03:00'].map(time => read('a', 'b', time).warnings.length)).toEqual([
    0, 0, 1, 0,
  ]);
});

it('gives a walk alone no timetable', () => {
  expect(read('c', 'e', '12:00')).toMatchObject({
    facts: 'On foot · Tue 12 Jan',
    footnote: undefined,
    warnings: [],
  });
});

it('marks every estimated time, and says why', () => {
  const text = read('krl-boo', 'mrt-blm', '07:00', { dataset: estimatedDataset() });
  expect(text.warnings[0]).toContain('These times are estimates');
  expect(text.times).toMatch(/^≈07:\d\d – ≈08:\d\d$/);
  expect(JSON.stringify(text)).not.toMatch(/[^≈]\d\d:\d\d|Train \d/);
});

it('explains a station that is served one way only', () => {
  expect(read('krl-pse', 'krl-bks', '17:30', { dataset: estimatedDataset() }).warnings).toContain(
    'Only trains towards Kampung Bandan stop at Pasar Senen.',
  );
});
