import { at, query } from '../../../dev/testing/smallNetwork';
import { toStamp } from '../clock';
import { modesNeeded, plan } from '../planner';
import { network, offered } from './support';

describe('a leg', () => {
  it('takes a train that leaves in the minute asked for', () => {
    expect(offered(network(['red: a 07:00, b 07:05']), 'a', 'b', '07:00')).toEqual(['a 07:00 b 07:05']);
  });

  it('lets a train go that ends short or takes the other branch', () => {
    const dataset = network([
      'red: a 07:00, b 07:05',
      'red: a 07:02, b 07:07, d 07:12',
      'red: a 07:10, b 07:15, c 07:20',
    ]);
    expect(offered(dataset, 'a', 'c', '07:00')).toEqual(['a 07:10 c 07:20']);
  });

  it('takes the train that arrives first where one overtakes another', () => {
    const dataset = network(['red: a 07:00, b 07:10, c 07:30', 'red: a 07:05, b 07:12, c 07:20']);
    expect(offered(dataset, 'a', 'c', '07:00')).toEqual(['a 07:05 c 07:20']);
    expect(offered(dataset, 'a', 'b', '07:00')).toEqual(['a 07:00 b 07:10']);
  });

  it('is one leg through a change of number, and counts the turning station once', () => {
    const dataset = network(['red: a 07:00, b 07:05 > blue: b 07:06, c 07:10']);
    expect(plan(dataset, query('a', 'c', '07:00'))[0].legs).toMatchObject([{ toId: 'c', stops: 2 }]);
    expect(offered(dataset, 'a', 'b', '07:00')).toEqual(['a 07:00 b 07:05']);
    expect(offered(dataset, 'b', 'c', '07:06')).toEqual(['b 07:06 c 07:10']);
  });
});

describe('a transfer', () => {
  const onward = (from, line = 'blue') =>
    ['07:09', '07:10', '07:12', '07:30'].map(
      time => `${line}: ${from} ${time}, z ${time.replace('07', '08')}`,
    );

  it('takes the station’s change time', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('b')], { changes: { b: 5 } });
    expect(offered(dataset, 'a', 'z', '07:00')).toEqual(['a 07:00 b 07:05, b 07:10 z 08:10']);
  });

  it('takes the walk’s time alone between two stations', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('c', 'mrt')], { walks: [['b', 'c', 7]] });
    expect(offered(dataset, 'a', 'z', '07:00')).toEqual(['a 07:00 b 07:05, c 07:12 z 08:12']);
  });

  it('takes the rider’s extra time too', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('b')]);
    expect([0, 3, 6].map(extra => offered(dataset, 'a', 'z', '07:00', { extra })[0].slice(-5))).toEqual([
      '08:09',
      '08:12',
      '08:30',
    ]);
  });

  it('never walks between two stations of one operator, which only starts or ends a journey', () => {
    const dataset = network(['red: a 07:00, b 07:05', ...onward('c')], { walks: [['b', 'c', 7]] });
    const ends = ['az', 'ac', 'bz'];
    expect(ends.map(([from, to]) => offered(dataset, from, to, '07:00'))).toEqual([
      [],
      ['a 07:00 b 07:05'],
      ['c 07:09 z 08:09'],
    ]);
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
    expect(plan(dataset, query('a', 'b', '12:00'))).toMatchObject([
      { legs: [], depart: at('12:00'), arrive: at('12:07') },
    ]);
  });

  it('starts a trip at its first train less the walk', () => {
    expect(plan(dataset, query('a', 'y', '07:00'))[0].depart).toBe(at('07:23'));
  });

  it('is not chained to another', () => {
    expect(plan(dataset, query('a', 'c', '12:00', { modes: ['KRL'] }))).toEqual([]);
  });

  it('does not reach a station whose mode is off, and that mode is named', () => {
    expect(plan(dataset, query('a', 'b', '12:00', { modes: ['KRL'] }))).toEqual([]);
    expect(modesNeeded(dataset, query('a', 'b', '12:00', { modes: ['KRL'] }))).toEqual(['MRT']);
    expect(modesNeeded(dataset, query('a', 'b', '12:00', { modes: [] }))).toEqual(['KRL', 'MRT']);
  });
});

describe('what is offered', () => {
  const change = 'a 07:00 b 07:05, b 07:10 c 07:20';
  it.each([
    ['07:22', ['a 07:01 c 07:22']],
    ['07:23', ['a 07:01 c 07:23', change]],
    ['07:29', ['a 07:01 c 07:29', change]],
    ['07:30', [change, 'a 07:01 c 07:30']],
    ['08:20', [change, 'a 07:01 c 08:20']],
    ['08:21', [change]],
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
    expect([lead('07:29'), lead('07:30')]).toEqual(['a 07:01 c 07:29', 'a 07:00 c 07:20']);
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
  const leaves = (to, time) => toStamp(plan(dataset, query('a', to, time))[0].depart);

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

it('runs KRL’s weekday trains with the MRT’s weekend ones on collective leave', () => {
  const dataset = network(
    [
      'weekday red: a 07:00, b 07:05',
      'weekend red: a 07:01, b 07:06',
      'weekday mrt: c 07:20, z 07:25',
      'weekend mrt: c 07:30, z 07:35',
    ],
    { walks: [['b', 'c', 7]], collectiveLeave: ['2027-02-05'] },
  );
  expect(offered(dataset, 'a', 'z', '2027-02-05T07:00')).toEqual(['a 07:00 b 07:05, c 07:30 z 07:35']);
});

it('gives journeys that survive JSON', () => {
  const journeys = plan(
    network(['red: a 07:00, b 07:05', 'blue: b 07:10, c 07:20']),
    query('a', 'c', '07:00'),
  );
  expect(journeys[0].legs).toHaveLength(2);
  expect(JSON.parse(JSON.stringify(journeys))).toEqual(journeys);
});

it('answers as before after a search that threw', () => {
  const dataset = network(['red: a 07:00, b 07:05', 'blue: b 07:10, c 07:20']);
  expect(() => offered(dataset, 'a', 'c', '06:00', { extra: Symbol('fails once aboard') })).toThrow('Symbol');
  expect(offered(dataset, 'a', 'c', '07:00')).toEqual(['a 07:00 b 07:05, b 07:10 c 07:20']);
});
