import { DAY_TYPES, MODES } from '../../../src/transit/model';
import { scratchFolder } from '../../testing/scratch';
import { aChange, aFault, aMisprint, roll, SEED } from './events';
import { delayed, only, thinTimetable, without } from './trains';
import { dateOn, dayTypeOn, listed, World } from './world';

// A year makes 50,000 requests, so here they skip the socket. The weeks' tests go through it.
let mockAnswer;
jest.mock('../../../pipeline/sources/http', () => {
  const { readJson } = require('../../../pipeline/sources/shape');
  const { Unavailable } = require('../../../pipeline/sources/source');
  async function getText(_, url) {
    const { status, body } = mockAnswer(new URL(url)) ?? { status: 404 };
    if (status) throw new Unavailable(`HTTP ${status}.`);
    return body;
  }
  return { getText, getJson: async (_, url, schema) => readJson(schema, await getText(_, url), url) };
});
jest.mock('../sourceServer', () => ({
  async serveSources(answer) {
    mockAnswer = url => answer(url, {});
    return { addresses: jest.requireActual('../sourceServer').addressesAt('http://127.0.0.1'), close() {} };
  },
}));

const [DAYS, CALM_DAYS_AT_THE_END] = [365, 25];

/** On how many days an operator may show a change before riders have it. */
const MOST_DAYS = { 'new times': 2, 'a lesser loss': 6, 'a grave loss': 1 };

const isIn =
  ({ mode, dayType }) =>
  text =>
    text.startsWith(mode.toLowerCase()) && text.includes(dayType);

test(`a year of faults and changes publishes no bad day, and takes in every change (seed ${SEED})`, async () => {
  const base = without({ start: '17:30' })(thinTimetable());
  const world = new World(scratchFolder(), base);
  const services = Object.fromEntries(MODES.map(mode => [mode, { shift: 0 }]));
  const slots = MODES.flatMap(mode => DAY_TYPES.map(dayType => ({ mode, dayType, isCurrent: true })));
  const isCurrent = mode => slots.every(slot => slot.mode !== mode || slot.isCurrent);
  const takenIn = new Set();
  let fault = { days: 0 };

  function changeTheService(mode, day) {
    Object.assign(services[mode], aChange(mode));
    world.truth = MODES.flatMap(each => {
      const { shift, cut = rows => rows } = services[each];
      return cut(delayed({}, shift)(only({ mode: each })(base)));
    });
    if (mode !== 'KRL') world.write(mode, day);
  }

  function liveThrough(day) {
    const isCalm = day === 0 || day > DAYS - CALM_DAYS_AT_THE_END;
    if (--fault.days <= 0 || isCalm) fault = !isCalm && roll(5) === 0 ? aFault() : { days: 0 };
    for (const mode of MODES) {
      if (!isCalm && isCurrent(mode) && roll(15) === 0) changeTheService(mode, day);
      else if (roll(20) === 0 || day === DAYS - 10) {
        world.write(mode, day, !isCalm && roll(3) === 0 ? aMisprint(mode) : undefined);
        if (roll(4) === 0) world.written.MRT.dates = { 'mrt-blm': '2072-01-01' };
      }
    }
  }

  /** The keeper compares what the report names with the operator's notices, and vouches only for what is true. */
  function keeperAfter({ alarms }, showsTheTruth) {
    const asked = option =>
      alarms.flatMap(alarm => new RegExp(`${option} (\\S+)`).exec(alarm)?.[1].split(',') ?? []);
    // Lesser losses are left to confirm themselves where an operator can do that.
    const mayAccept = slots.filter(
      slot => showsTheTruth(slot) && (slot.mode === 'LRT' || services[slot.mode].kind === 'a grave loss'),
    );
    return {
      acceptedLosses: asked('--accept-loss').filter(scope => mayAccept.some(slot => isIn(slot)(scope))),
      confirmed: asked('--confirm').filter(mode =>
        slots.every(slot => slot.mode !== mode || slot.had === slot.real),
      ),
    };
  }

  await world.start();
  for (let day = 0; day < DAYS; day++) {
    liveThrough(day);
    const textOf = (departures, slot) => departures.filter(isIn(slot)).join('\n');
    const truth = listed(world.truth);
    slots.forEach(slot => (slot.real = textOf(truth, slot)));

    let run = await world.run(day, fault);
    const boardsWereRead = !run.report.includes('KRL operator could not be used');
    const shown = listed([
      ...(boardsWereRead
        ? only({ mode: 'KRL', dayType: dayTypeOn(day) })(fault.boards?.(world.truth) ?? world.truth)
        : world.written.KRL.rows),
      ...world.written.MRT.rows,
      ...world.written.LRT.rows,
    ]);
    const showsTheTruth = slot => !fault.isOutage && textOf(shown, slot) === slot.real;
    const runs = [run];
    const byHand = keeperAfter(run, showsTheTruth);
    if (Object.values(byHand).flat().length > 0) {
      runs.push((run = await world.run(day, { ...fault, ...byHand })));
    }

    for (const slot of slots) {
      const { kind } = services[slot.mode];
      const check = (rule, holds) =>
        expect(holds || `${dateOn(day)}, ${slot.mode} ${slot.dayType}: ${rule}\n${run.report}`).toBe(true);
      for (const { riders } of runs) {
        const has = textOf(riders, slot);
        check(
          'riders have the real trains, or keep those that they had',
          [slot.real, slot.had].includes(has),
        );
        if (kind && has !== slot.had) takenIn.add(`${slot.mode}: ${kind}`);
        slot.had = has;
      }
      slot.isCurrent = slot.had === slot.real;
      if (slot.isCurrent) slot.lastCurrentOn = dateOn(day);
      check('old trains are not confirmed', run.manifest.confirmedOn <= slot.lastCurrentOn);

      const fromOperator = slot.mode === 'MRT' || (slot.mode === 'KRL' && boardsWereRead);
      if (slot.isCurrent || (textOf(shown, slot) && !showsTheTruth(slot))) slot.daysShown = 0;
      else if (showsTheTruth(slot) && (fromOperator || slot.mode === 'LRT')) {
        check(`${kind} goes in on time`, ++slot.daysShown < MOST_DAYS[kind]);
      }
    }
  }
  expect(MODES.filter(isCurrent)).toEqual(MODES);
  expect(takenIn.size).toBe(MODES.length * Object.keys(MOST_DAYS).length);
});
