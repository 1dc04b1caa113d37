import { scratchFolder } from '../../testing/scratch';
import { delayed, without } from './trains';
import { listed, MONDAY, refusing, SATURDAY, SUNDAY, TUESDAY, WEDNESDAY, World } from './world';

/** The same sources and host, with the pipeline loaded anew over these edits to data/. */
function afterEditing(world, edit) {
  jest.resetModules();
  edit({
    ...require('../../../data/lines'),
    ...require('../../../data/operators'),
    ...require('../../../data/stations'),
  });
  return Object.assign(new (require('./world').World)(world.host), { written: world.written });
}

function addStation({ stationRows, lines }) {
  stationRows.push(['krl-new', 'Newly Opened', -6.2008, 106.8158]);
  const { stationIds } = lines.find(line => line.id === 'krl-cikarang');
  stationIds.splice(stationIds.indexOf('krl-thb'), 0, 'krl-new');
}
const on = (dayType, departures) => departures.filter(departure => departure.includes(dayType));

test('a station that opens gets each day type’s trains as they are seen, and holds nothing else up', async () => {
  const before = new World(scratchFolder());
  const { riders: usual } = await before.start();
  const world = afterEditing(before, addStation);
  expect(await world.run(MONDAY, { instead: refusing('/krl') })).toMatchObject({ riders: usual, alarms: [] });

  await world.run(TUESDAY);
  const { riders } = await world.run(WEDNESDAY);
  expect(on('weekday', riders)).toEqual(on('weekday', listed(world.truth)));
  expect(on('weekend', riders)).toEqual(on('weekend', usual));

  await world.run(SATURDAY);
  expect(await world.run(SUNDAY)).toMatchObject({ riders: listed(world.truth), alarms: [] });
  expect(listed(world.truth).join()).toContain('weekend krl-new');
});

test('a station that closes leaves both day types at once, though the open copy still has it', async () => {
  const before = afterEditing(new World(scratchFolder()), addStation);
  before.write('KRL', 0);
  const { riders: usual } = await before.start();
  expect(await before.run(MONDAY, { boards: without({ stationId: 'krl-new' }) })).toMatchObject({
    riders: usual,
    alarms: [expect.stringMatching(/krl-new towards .* no train is left/)],
  });

  const world = afterEditing(before, ({ closedStations }) => closedStations.push('krl-new'));
  world.krlCodes = before.krlCodes;
  for (const instead of [undefined, refusing('/krl')]) {
    world.change(delayed({ mode: 'MRT' }, 1));
    world.write('MRT', TUESDAY);
    world.written.KRL.date = world.written.MRT.date;
    expect(await world.run(TUESDAY, { instead })).toMatchObject({ riders: listed(world.truth), alarms: [] });
  }
});
