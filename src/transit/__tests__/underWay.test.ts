import { at, query } from '../../../dev/testing/smallNetwork';
import { itineraryOf } from '../itinerary';
import { afterMissing, onwardChoices } from '../onward';
import { plan } from '../planner';
import { progressOf } from '../progress';
import { revised } from '../revised';
import { network, outline } from './support';

const FIRST = 'red: a 07:00, b 07:10';
const ONWARD = [15, 25, 35, 45].map(minute => `blue: b 07:${minute}, c 08:${minute}`);
const dataset = network([FIRST, ...ONWARD]);
const asked = query('a', 'c', '07:00');
const [journey] = plan(dataset, asked);

it.each([
  ['07:00', 'before', 0],
  ['07:01', 'riding', 0],
  ['07:10', 'riding', 0],
  ['07:11', 'onFoot', 1],
  ['07:15', 'onFoot', 1],
  ['07:16', 'riding', 1],
  ['08:16', 'arrived', 2],
])('at %s the stage is "%s", with ride %i', (time, stage, index) => {
  expect(progressOf(itineraryOf(dataset, asked, journey), at(time))).toEqual({ stage, index });
});

describe('the trains onward', () => {
  const choicesAt = (time, from = journey) =>
    onwardChoices(dataset, asked, from, 1, at(time)).map(each => each.journey);
  const leaving = journeys => journeys.map(each => outline(each).slice(19, 24)).join(' ');

  it('follow the clock to the night’s last', () => {
    expect(['07:05', '07:16', '07:36', '07:46'].map(time => leaving(choicesAt(time)))).toEqual([
      '07:15 07:25 07:35',
      '07:25 07:35 07:45',
      '07:45',
      '',
    ]);
  });

  it('keep what has been ridden, and the way back to an earlier train', () => {
    const later = choicesAt('07:05')[2];
    expect(outline(later)).toBe('a 07:00 b 07:10, b 07:35 c 08:35');
    expect(choicesAt('07:05', later)[0]).toEqual(journey);
    expect(revised(dataset, asked, later)).toEqual(later);
  });

  it('never begin by leaving the station', () => {
    const withWalk = network([FIRST, ONWARD[0], 'green: w 07:30, c 08:20'], { walks: [['b', 'w', 5]] });
    expect(afterMissing(withWalk, asked, journey, 1)).toBeUndefined();
  });
});

describe('after an update', () => {
  const after = (trains, options) => {
    const found = revised(network(trains, options), asked, journey);
    return found && outline(found);
  };

  it('follows trains whose times have moved', () => {
    expect(after(['red: a 07:02, b 07:12', 'blue: b 07:16, c 08:16'])).toBe(
      'a 07:02 b 07:12, b 07:16 c 08:16',
    );
  });

  it('takes a later train where the change can no longer be made', () => {
    expect(after([FIRST, ...ONWARD], { changes: { b: 6 } })).toBe('a 07:00 b 07:10, b 07:25 c 08:25');
  });

  it('keeps the first train, and goes on another way, where the second is gone', () => {
    expect(after([FIRST, 'blue: b 07:20, x 07:30', 'green: x 07:40, c 08:40'])).toBe(
      'a 07:00 b 07:10, b 07:20 x 07:30, x 07:40 c 08:40',
    );
  });

  it('gives nothing where the first train, the last connection or a station is gone', () => {
    const datasets = [
      ['red: a 06:00, b 06:10', ...ONWARD],
      [FIRST, 'blue: b 06:00, c 07:00'],
      ['red: a 07:00, c 08:15'],
    ];
    expect(datasets.map(trains => after(trains))).toEqual([undefined, undefined, undefined]);
  });
});
