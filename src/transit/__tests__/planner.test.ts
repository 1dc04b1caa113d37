import { at, route, smallDataset } from '../../../dev/testing/smallNetwork';
import { clockText, toStamp } from '../clock';
import { modesNeeded, plan } from '../planner';

/** Adds a dawn train back over each of these, since every station must be reachable. */
function network(trains, options) {
  const back = trains
    .flatMap(train => train.replace(/^week\w+ /, '').split(' > '))
    .map(trip => {
      const [line, calls] = trip.split(': ');
      return `${line}: ${calls
        .split(', ')
        .reverse()
        .map((call, i) => `${call[0]} 03:1${i}`)
        .join(', ')}`;
    });
  return smallDataset([...trains, ...back], options);
}

const outline = ({ legs }) =>
  legs.map(leg => `${leg.fromId} ${clockText(leg.depart)} ${leg.toId} ${clockText(leg.arrive)}`).join(', ');
const offered = (dataset, from, to, time) =>
  plan(dataset, route(from, to), at(time)).map(journey => `${journey.kind}: ${outline(journey)}`);

describe('a leg', () => {
  it('takes a train that leaves in the minute asked for', () => {
    expect(offered(network(['red: a 07:00, b 07:05']), 'a', 'b', '07:00')).toEqual(['lead: a 07:00 b 07:05']);
  });

  it('lets a train go that ends short or takes the other branch', () => {
    const dataset = network([
      'red: a 07:00, b 07:05',
      'red: a 07:02, b 07:07, d 07:12',
      'red: a 07:10, b 07:15, c 07:20',
    ]);
    expect(offered(dataset, 'a', 'c', '07:00')).toEqual(['lead: a 07:10 c 07:20']);
  });

  it('takes the train that arrives first where one overtakes another', () => {
    const dataset = network(['red: a 07:00, b 07:10, c 07:30', 'red: a 07:05, b 07:12, c 07:20']);
    expect(offered(dataset, 'a', 'c', '07:00')).toEqual(['lead: a 07:05 c 07:20']);
    expect(offered(dataset, 'a', 'b', '07:00')).toEqual(['lead: a 07:00 b 07:10']);
  });

  it('is one leg through a change of number, and counts the turning station once', () => {
    const dataset = network(['red: a 07:00, b 07:05 > blue: b 07:06, c 07:10']);
    expect(plan(dataset, route('a', 'c'), at('07:00'))[0].legs).toMatchObject([{ toId: 'c', stops: 2 }]);
    expect(offered(dataset, 'a', 'b', '07:00')).toEqual(['lead: a 07:00 b 07:05']);
    expect(offered(dataset, 'b', 'c', '07:06')).toEqual(['lead: b 07:06 c 07:10']);
  });
});

describe('a transfer', () => {
  const onward = from =>
    ['07:09', '07:10', '07:12', '07:30'].map(time => `blue: ${from} ${time}, z ${time.replace('07', '08')}`);

  it('takes the station’s change time', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('b')], { changes: { b: 5 } });
    expect(offered(dataset, 'a', 'z', '07:00')).toEqual(['lead: a 07:00 b 07:05, b 07:10 z 08:10']);
  });

  it('takes the walk’s time alone between two stations', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('c')], { walks: [['b', 'c', 7]] });
    expect(offered(dataset, 'a', 'z', '07:00')).toEqual(['lead: a 07:00 b 07:05, c 07:12 z 08:12']);
  });
});

describe('a walk', () => {
  const dataset = network(['red: a 07:00, x 07:05', 'mrt: b 07:30, y 07:35', 'blue: c 07:00, z 07:05'], {
    walks: [
      ['a', 'b', 7],
      ['b', 'c', 7],
    ],
  });

  it('can be the whole journey', () => {
    expect(plan(dataset, route('a', 'b'), at('12:00'))).toMatchObject([
      { legs: [], depart: at('12:00'), arrive: at('12:07') },
    ]);
  });

  it('starts a trip at its first train less the walk', () => {
    expect(plan(dataset, route('a', 'y'), at('07:00'))[0].depart).toBe(at('07:23'));
  });

  it('is not chained to another', () => {
    expect(plan(dataset, route('a', 'c', ['KRL']), at('12:00'))).toEqual([]);
  });

  it('does not reach a station whose mode is off, and that mode is named', () => {
    expect(plan(dataset, route('a', 'b', ['KRL']), at('12:00'))).toEqual([]);
    expect(modesNeeded(dataset, route('a', 'b', ['KRL']), at('12:00'))).toEqual(['MRT']);
    expect(modesNeeded(dataset, route('a', 'b', []), at('12:00'))).toEqual(['KRL', 'MRT']);
  });
});

describe('what is offered', () => {
  const change = 'a 07:00 b 07:05, b 07:10 c 07:20';
  it.each([
    ['07:22', ['lead: a 07:01 c 07:22']],
    ['07:23', ['lead: a 07:01 c 07:23', `fastest: ${change}`]],
    ['07:29', ['lead: a 07:01 c 07:29', `fastest: ${change}`]],
    ['07:30', [`lead: ${change}`, 'fewerTransfers: a 07:01 c 07:30']],
    ['08:20', [`lead: ${change}`, 'fewerTransfers: a 07:01 c 08:20']],
    ['08:21', [`lead: ${change}`]],
  ])('beside a change that arrives at 07:20, for a direct train that arrives at %s', (arrive, expected) => {
    const dataset = network([
      'red: a 07:00, b 07:05',
      'blue: b 07:10, c 07:20',
      `green: a 07:01, c ${arrive}`,
    ]);
    expect(offered(dataset, 'a', 'c', '07:00')).toEqual(expected);
  });

  it('leads with fewer stops only while that costs under ten minutes', () => {
    const lead = arrive =>
      offered(
        network(['red: a 07:00, b 07:05, c 07:20', `blue: a 07:01, c ${arrive}`]),
        'a',
        'c',
        '07:00',
      )[0];
    expect([lead('07:29'), lead('07:30')]).toEqual(['lead: a 07:01 c 07:29', 'lead: a 07:00 c 07:20']);
  });
});

describe('the service day', () => {
  const dataset = network(
    [
      'weekday red: a 05:00, b 05:10',
      'weekday red: a 24:22, b 24:30',
      'weekend red: a 06:00, b 06:10',
      'blue: b 06:30, c 06:40',
    ],
    { holidays: ['2027-03-08'] },
  );
  const leaves = (to, time) => toStamp(plan(dataset, route('a', to), at(time))[0].depart);

  it.each([
    ['Friday’s train still runs on Saturday at 00:10', 'b', '2027-01-16T00:10', '2027-01-16T00:22'],
    ['Sunday has no such train on Monday at 00:10', 'b', '2027-01-18T00:10', '2027-01-18T05:00'],
    ['after Friday’s last comes the weekend’s first', 'b', '2027-01-16T00:23', '2027-01-16T06:00'],
    ['a holiday runs the weekend’s trains', 'b', '2027-03-08T04:00', '2027-03-08T06:00'],
    ['nobody is left on a platform overnight', 'c', '2027-01-12T23:00', '2027-01-13T05:00'],
  ])('%s', (_, to, time, expected) => expect(leaves(to, time)).toBe(expected));
});

it('has no journey to the same station, or for one that it does not know', () => {
  const dataset = network(['red: a 07:00, b 07:05']);
  expect([offered(dataset, 'a', 'a', '07:00'), offered(dataset, 'a', 'gone', '07:00')]).toEqual([[], []]);
});
