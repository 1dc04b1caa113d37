import { NetworkedPhone } from '../../../dev/testing/networkedPhone';
import { minuteAt } from '../../transit/clock';
import { plan } from '../../transit/planner';

jest.useFakeTimers();

test('the background task deletes a journey once it has ended, with auto-update off too', async () => {
  const phone = new NetworkedPhone();
  const app = await phone.launch();
  await app.useSettings.update(() => ({ autoUpdate: false }));
  const query = {
    originId: 'krl-boo',
    destinationId: 'krl-teb',
    modes: ['KRL'],
    kind: 'depart',
    at: minuteAt(phone.now),
    extra: 0,
  };
  await require('../../features/kept').keep({ query, journey: plan(app.dataset(), query)[0] });

  await (await phone.launch()).syncWhileClosed();
  expect(phone.records.get('journeys')).toContain('krl-teb');
  phone.now += 24 * 3_600_000;
  await (await phone.launch()).syncWhileClosed();
  expect(phone.records.get('journeys')).not.toContain('krl-teb');
});
