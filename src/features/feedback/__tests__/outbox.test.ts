import { NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';

jest.useFakeTimers();

// A mock that is itself a global would forget its calls at each launch.
const endpoint = jest.fn();
globalThis.fetch = (...request) => endpoint(...request);

const draft = (message = 'The lift is out.') => ({ type: 'bug', message, contact: ' ' });
const answering = status => endpoint.mockResolvedValue({ status, ok: status < 300 });
const hanging = () =>
  endpoint.mockImplementation(
    (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject)),
  );
const posted = () => endpoint.mock.calls.map(([, { body }]) => JSON.parse(body));

let phone, app;
const items = () => app.useOutbox.getState().items;
beforeEach(async () => {
  endpoint.mockReset();
  phone = new NetworkedPhone();
  app = await phone.open();
  await app.enqueue(draft());
});

test('an item that was being sent when the app was killed goes again under the same id', async () => {
  hanging();
  await phone.foreground();
  answering(204);
  app = await phone.open();
  expect(items()).toMatchObject([{ status: 'sent' }]);
  expect(posted().map(item => item.id)).toEqual([items()[0].id, items()[0].id]);
  expect(posted()[0]).not.toHaveProperty('contact');
});

test('an item is never sent twice at once, and 20 s without an answer is one failure', async () => {
  hanging();
  await phone.foreground();
  await phone.foreground();
  await pass(19_999);
  expect(items()).toMatchObject([{ failures: 0 }]);
  await pass(1);
  expect(items()).toMatchObject([{ status: 'queued', failures: 1 }]);
  expect(endpoint).toHaveBeenCalledTimes(1);
});

test('one written meanwhile goes in the same round, though the first fails', async () => {
  hanging();
  await phone.foreground();
  await app.enqueue(draft('So is the escalator.'));
  answering(200);
  await pass(20_000);
  expect(items().map(item => item.status)).toEqual(['sent', 'queued']);
});

test('being offline is not a failure, nor is going offline mid-send', async () => {
  hanging();
  await phone.foreground();
  phone.online = false;
  await pass(20_000);
  for (let i = 0; i < 6; i++) await phone.foreground();
  expect(items()).toMatchObject([{ status: 'queued', failures: 0 }]);
  expect(endpoint).toHaveBeenCalledTimes(1);
});

test('a send that a short loss of the network broke is made again, and is not a failure', async () => {
  hanging();
  await phone.foreground();
  answering(200);
  await phone.reconnect();
  expect(endpoint).toHaveBeenCalledTimes(1);
  await pass(20_000);
  expect(items()).toMatchObject([{ status: 'sent', failures: 0 }]);
});

test('the fifth failure, counted across restarts, marks it failed until the rider retries', async () => {
  answering(500);
  const statuses = [];
  for (let launch = 0; launch < 6; launch++) {
    app = await phone.open();
    statuses.push(items()[0].status);
  }
  expect(statuses).toEqual(['queued', 'queued', 'queued', 'queued', 'failed', 'failed']);
  expect(endpoint).toHaveBeenCalledTimes(5);
  await app.requeue(items()[0].id);
  await phone.foreground();
  expect(items()).toMatchObject([{ status: 'queued', failures: 1 }]);
});

test('items go oldest first, and only the last five sent are kept', async () => {
  const messages = [1, 2, 3, 4, 5, 6].map(number => `Message number ${number}`);
  for (const message of messages) await app.enqueue(draft(message));
  answering(200);
  await phone.foreground();
  expect(posted().map(item => item.message)).toEqual([draft().message, ...messages]);
  expect(items().map(item => item.message)).toEqual(messages.slice(1).reverse());
});
