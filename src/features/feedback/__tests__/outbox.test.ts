import { NetworkedPhone, pass } from '../../../../dev/testing/networkedPhone';

jest.useFakeTimers();

// A mock that is itself a global would forget its calls at each launch.
const endpoint = jest.fn();
globalThis.fetch = (...request) => endpoint(...request);

const MINUTE_MS = 60_000;
const draft = (message = 'The lift is out.') => ({ type: 'bug', message, contact: ' ' });
const answering = (status, url = 'https://feedback.test/') =>
  endpoint.mockResolvedValue({ status, url, ok: status < 300 });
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
  await phone.setOnline(false);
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
  expect(items()).toMatchObject([{ status: 'sent', failures: 0 }]);
});

test('neither a flickering signal, a launch nor a new message costs a waiting item a try', async () => {
  answering(500);
  for (let tunnel = 0; tunnel < 6; tunnel++) await phone.reconnect();
  app = await phone.open();
  await app.sendAndTell(await app.enqueue(draft('So is the escalator.')));
  expect(items()).toMatchObject([{ failures: 1 }, { failures: 1 }]);
});

test('tries are spaced, and the rider is told when the fifth fails', async () => {
  answering(500);
  await phone.foreground();
  const tries = [];
  for (const minutes of [1, 15, 120, 720]) {
    await phone.wait(minutes * MINUTE_MS - 1);
    app = await phone.open();
    tries.push(posted().length);
    expect(phone.toasts).toEqual([]);
    await phone.wait(1);
  }
  expect(tries).toEqual([1, 2, 3, 4]);
  expect(phone.toasts).toEqual([expect.stringContaining('could not be sent')]);

  await phone.wait(10_000 * MINUTE_MS);
  app = await phone.open();
  expect([items()[0].status, posted().length]).toEqual(['failed', 5]);
  await app.sendNow(items()[0].id);
  expect(items()).toMatchObject([{ status: 'queued', failures: 1 }]);
});

test('the last try waits until the app is in front', async () => {
  answering(500);
  await app.changeItem(items()[0].id, { failures: 4 });
  await phone.setAppState('background');
  await phone.reconnect();
  expect(posted()).toEqual([]);
  await phone.foreground();
  expect(items()).toMatchObject([{ status: 'failed' }]);
});

test('a waiting item can be sent now, or deleted', async () => {
  await app.enqueue(draft('So is the escalator.'));
  answering(500);
  await phone.foreground();
  answering(200);
  await app.deleteItem(items()[1].id);
  await app.sendNow(items()[0].id);
  expect(items()).toMatchObject([{ message: 'So is the escalator.', status: 'sent' }]);
  await phone.wait(MINUTE_MS);
  expect(posted()).toHaveLength(3);
});

test('a post that is redirected to a page that answers 200 is not sent', async () => {
  answering(200, 'https://wifi.test/login');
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
