import { estimatedDataset } from '../../../dev/testing/estimated';
import { at, query, smallDataset } from '../../../dev/testing/smallNetwork';
import { createWording } from '../../../src/i18n/wording';
import { readModes, readTime } from '../arguments';
import { answerLine } from '../batch';
import { allJourneys, directions } from '../directions';

const small = smallDataset(['red: a 07:00, b 07:10', 'red: a 08:00, b 08:10', 'red: b 09:00, a 09:10']);
const inEnglish = dataset => [dataset, createWording('en', dataset)];
const answer = (line, dataset = small) =>
  JSON.parse(answerLine(...inEnglish(dataset), JSON.stringify({ from: 'a', to: 'b', ...line }), 0));

it.each(['2027-01-12T07:00', '2027-01-12 7.00', '07:00', '2027-01-12t07:00:30'])(
  'reads the time "%s"',
  text => {
    expect(readTime(text, at('23:00'))).toBe(at('07:00'));
  },
);

it.each(['2027-02-30T07:00', '2027-01-12T25:00', '01/12/2027 07:00', '2027-01-12T07:00Z', ''])(
  'refuses the time "%s"',
  text => {
    expect(() => readTime(text, 0)).toThrow(/^Malformed time.*$/);
  },
);

it('refuses a mode that it does not know', () => {
  expect(() => readModes(['krl', 'bus'])).toThrow('Unknown mode "bus"');
});

it.each([
  [{ at: '2027-01-12T07:01' }, ['08:10']],
  [{ by: '2027-01-12T08:09' }, ['07:10']],
  [{ by: '2027-01-12T07:09' }, []],
  [{ day: '2027-01-12', extra: 6 }, ['07:10', '08:10']],
])('answers the line %j', (line, arrivals) => {
  expect(answer(line).journeys.map(journey => journey.arrive.slice(11))).toEqual(arrivals);
});

it.each([
  [{}, 'Give one of "at", "by" and "day".'],
  [{ at: '07:00', by: '08:00' }, 'Give one of'],
  [{ day: '12/01/2027' }, 'Malformed day'],
  [{ at: '07:00', extra: 5 }, 'Unknown extra time "5". The minutes are 0, 3, 6.'],
])('refuses the line %j', (line, message) => {
  expect(() => answer(line)).toThrow(message);
});

it('prints the day’s list, with its last journey named', () => {
  expect(allJourneys(...inEnglish(small), query('a', 'b', '12:00')).split('\n')).toEqual([
    'A → B · Tue 12 Jan · weekday timetable',
    '',
    '07:00 – 07:10 · 10 min · No transfers',
    '08:00 – 08:10 · 10 min · No transfers · Last',
  ]);
});

it('gives the earliest arrival, and says so, where none is in time', () => {
  expect(directions(...inEnglish(small), query('a', 'b', '06:00', { kind: 'arrive' }))).toContain(
    'No journey arrives by 06:00. This is the earliest arrival.\n07:00 – 07:10',
  );
});

it('says that estimated times are estimated, in every form of answer', () => {
  for (const form of [directions, allJourneys]) {
    expect(form(...inEnglish(estimatedDataset()), query('krl-boo', 'krl-mri', '07:00'))).toMatch(
      /These times are estimates.*\n≈07:/s,
    );
  }
  expect(
    answer({ from: 'krl-boo', to: 'krl-mri', at: '2027-01-12T07:00' }, estimatedDataset()).estimated,
  ).toBe(true);
});
