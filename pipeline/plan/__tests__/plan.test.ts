import { execFileSync } from 'node:child_process';
import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords } from '../../../dev/testing/recorded';
import { at, route } from '../../../dev/testing/smallNetwork';
import { createWording } from '../../../src/i18n/wording';
import { RECORDS } from '../../paths';
import { readModes, readStation, readTime } from '../arguments';
import { answerLine } from '../batch';
import { directions } from '../directions';

const wording = createWording('en', estimatedDataset());

it('takes ids, names and what riders type', () => {
  expect(['KRL-BOO', 'blok m', 'Tj Priuk', 'lrt cawang'].map(text => readStation(wording, text))).toEqual([
    'krl-boo',
    'mrt-blm',
    'krl-tpk',
    'lrt-cwg',
  ]);
});

it.each([
  ['Surabaya', 'Unknown station "Surabaya".'],
  ['Cawang', '"Cawang" could be KRL Cawang (krl-cw) or LRT Cawang (lrt-cwg).'],
  ['Karet', 'No KRL train stops at Karet. Use KRL BNI City (krl-sudb).'],
])('does not guess at "%s"', (text, message) => {
  expect(() => readStation(wording, text)).toThrow(message);
});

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

it('says that estimated times are estimated, in both forms of answer', () => {
  expect(directions(wording, route('krl-boo', 'krl-mri'), at('07:00'))).toMatch(
    /These times are estimates.*\nLeave at ≈07:/,
  );
  expect(
    JSON.parse(answerLine(wording, '{"from":"krl-boo","to":"krl-mri","at":"2027-01-12T07:00"}', 0)).estimated,
  ).toBe(true);
});

describeWithRecords('the batch command', () => {
  it('agrees with the reference planner on the hard trips and 300 random ones', () => {
    const output = execFileSync(
      process.execPath,
      [`${RECORDS}/../tools/check-planner.mjs`, '--count', '300'],
      { encoding: 'utf8', stdio: 'pipe' },
    );
    expect(output).toMatch(/^planner: 3\d\d passed, 0 failed/);
  });
});
