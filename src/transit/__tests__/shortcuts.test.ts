// Each case is the smallest network on which a shortcut would lose a journey without one of its conditions.
import { network, offered } from './support';

const lead = (trains, { time = '07:00', extra = 0, ...options } = {}) =>
  offered(network(trains, options), 'a', 'z', time, { extra })[0];

describe('changes are tried only at hubs', () => {
  /** A walk makes c a hub, so b becomes one only if it is needed. */
  const besideHub = (trains, extra) =>
    lead([...trains, 'mrt: v 12:00, w 12:05'], { walks: [['c', 'w', 30]], extra });
  const first = 'red: a 07:00, b 07:05, c 07:10, y 07:15';

  it('needs none where one train just follows another', () => {
    expect(network(['red: a 07:00, b 07:05, c 07:10', 'red: a 07:20, b 07:25, c 07:30']).file.hubs).toEqual(
      [],
    );
  });

  it('needs one where the second train gets past the first', () => {
    expect(lead(['red: a 07:00, b 07:05, z 07:30', 'red: x 07:00, b 07:10, z 07:15'])).toBe(
      'a 07:00 b 07:05, b 07:10 z 07:15',
    );
  });

  it('needs one where the second gets past, and then waits to change its number', () => {
    const trains = [
      'red: a 07:00, b 07:05, z 07:30',
      'red: x 07:00, b 07:08, z 07:10 > red: z 07:40, y 07:45',
      'mrt: v 12:00, w 12:05',
    ];
    expect(lead(trains, { walks: [['z', 'w', 30]] })).toBe('a 07:00 b 07:05, b 07:08 z 07:10');
  });

  it('needs one before the first train ends, or after the second starts, where there is no time there', () => {
    expect(lead(['red: a 07:00, b 07:05, c 07:10', 'red: x 07:00, b 07:08, c 07:12, z 07:20'])).toBe(
      'a 07:00 b 07:05, b 07:08 z 07:20',
    );
    expect(lead([first, 'red: b 07:06, c 07:14, z 07:20'])).toBe('a 07:00 c 07:10, c 07:14 z 07:20');
  });

  it('needs one where the hub beside it leaves no time to change', () => {
    expect(besideHub([first, 'red: x 07:00, b 07:08, c 07:12, z 07:20'], 0)).toBe(
      'a 07:00 b 07:05, b 07:08 z 07:20',
    );
  });

  it('needs one where the hub beside it leaves no extra time', () => {
    expect(besideHub([first, 'red: x 07:00, b 07:11, c 07:14, z 07:20'], 3)).toBe(
      'a 07:00 b 07:05, b 07:11 z 07:20',
    );
  });

  it('looks past a next train that only a quick rider catches', () => {
    const onward = ['red: x 07:00, b 07:08, c 07:13, z 07:19', 'red: x 07:01, b 07:11, c 07:14, z 07:20'];
    expect(besideHub([first, ...onward], 3)).toBe('a 07:00 b 07:05, b 07:11 z 07:20');
  });

  it('looks past a next train that is overtaken', () => {
    const trains = [
      'red: a 07:00, b 07:05, c 07:30, y 07:35',
      'red: x 07:00, b 07:14, c 07:40, z 08:00',
      'red: x 07:01, b 07:15, c 07:31, z 07:35',
    ];
    expect(besideHub(trains, 0)).toBe('a 07:00 b 07:05, b 07:15 z 07:35');
  });

  it('needs one where trains meet only on collective leave', () => {
    const trains = [
      'weekday red: a 07:00, b 07:05',
      'weekend red: a 09:00, b 09:05',
      'weekday mrt: b 06:00, z 06:05',
      'weekend mrt: b 08:00, z 08:05',
    ];
    expect(lead(trains, { time: '2027-02-05T07:00', collectiveLeave: ['2027-02-05'] })).toBe(
      'a 07:00 b 07:05, b 08:00 z 08:05',
    );
  });
});

describe('riding straight back needs no hub, except', () => {
  const thereAndBack = ['red: b 07:05, c 07:07', 'red: c 07:10, b 07:12'];

  it('where that is quicker than changing', () => {
    const trains = ['red: a 07:00, b 07:05, c 07:07', 'red: c 07:10, b 07:12, z 07:20'];
    expect(lead(trains, { changes: { b: 12 } })).toBe('a 07:00 c 07:07, c 07:10 z 07:20');
  });

  it('where it joins two walks', () => {
    const walks = [
      ['a', 'b', 5],
      ['b', 'z', 5],
    ];
    expect(lead([...thereAndBack, 'mrt: a 04:00, x 04:05', 'mrt: y 04:00, z 04:05'], { walks })).toBe(
      'b 07:05 c 07:07, c 07:10 b 07:12',
    );
  });

  it('where walking out and in again is quicker than changing', () => {
    const trains = [...thereAndBack, 'mrt: a 07:00, w 07:04', 'mrt: w 07:13, z 07:20'];
    expect(lead(trains, { walks: [['w', 'b', 1]], changes: { w: 12 } })).toMatch(/w 07:13 z 07:20$/);
  });
});

describe('no train is ridden to a hub where a better way waits, unless that way', () => {
  it('came on foot, and so may not walk on', () => {
    const trains = ['red: a 07:00, b 07:05', 'blue: b 07:10, h 07:15', 'mrt: y 04:00, z 04:05'];
    expect(
      lead(trains, {
        walks: [
          ['a', 'h', 5],
          ['h', 'z', 5],
        ],
      }),
    ).toBe('a 07:00 b 07:05, b 07:10 h 07:15');
  });

  it('gets there later', () => {
    const trains = [
      'green: a 07:00, h 08:00',
      'red: a 07:00, b 07:05',
      'blue: b 07:10, h 07:15',
      'grey: h 07:20, z 07:25',
    ];
    expect(lead(trains)).toBe('a 07:00 b 07:05, b 07:10 h 07:15, h 07:20 z 07:25');
  });

  it('has more stops', () => {
    const trains = [
      'green: a 07:00, p 07:01, q 07:02, h 07:03',
      'red: a 07:00, b 07:05',
      'blue: b 07:10, h 07:15, y 07:20',
      'grey: y 07:25, z 07:30',
    ];
    expect(lead(trains)).toBe('a 07:00 b 07:05, b 07:10 y 07:20, y 07:25 z 07:30');
  });
});

it('drops a way only if even the quickest train from there could not beat the best arrival', () => {
  const onward = ['blue: b 05:00, z 06:00', 'blue: b 07:08, z 07:20', 'blue: b 09:00, z 09:50'];
  expect(lead(['green: a 07:00, z 07:30', 'red: a 07:00, b 07:05', ...onward])).toBe(
    'a 07:00 b 07:05, b 07:08 z 07:20',
  );
});

it('rides a later train too where the first is overtaken, even by changing onto it', () => {
  expect(lead(['red: a 07:00, b 07:05, z 07:40', 'red: b 07:08, z 07:45', 'red: b 07:10, z 07:15'])).toBe(
    'a 07:00 b 07:05, b 07:10 z 07:15',
  );
});

it('settles a tie for the way that changes sooner, whichever was found first', () => {
  const onward = 'blue: b 07:20, z 07:30';
  const ways = (atB, atC) =>
    lead([`red: a 07:00, b ${atB}`, `green: a 07:00, c ${atC}`, onward, onward.replace(' b', ' c')]);
  expect([ways('07:05', '07:10'), ways('07:10', '07:05')]).toEqual([
    'a 07:00 b 07:05, b 07:20 z 07:30',
    'a 07:00 c 07:05, c 07:20 z 07:30',
  ]);
});
