import { versionOfRelease } from '../dev/server/hosted';
import { version } from '../package.json';
import { comeToForeground } from './support/network';
import { expect, test } from './support/test';

const MESSAGE = 'The <b>lift</b> at Cawang is out. {{least}}';
const message = app => app.role('textbox', 'Message');
const entry = app => app.button(/^Send feedback/);

async function write(app, conditions) {
  await app.open(conditions);
  await app.tap('Settings');
  await entry(app).tap();
  await message(app).fill(MESSAGE);
}

async function reopen(app) {
  await app.restart();
  await app.tap('Settings');
  await entry(app).tap();
}

test('acceptance 12: feedback written offline is queued, and sent once back online', async ({
  app,
  server,
}) => {
  await write(app, { online: false });
  await app.role('radio', 'Bug').tap();
  await app.role('textbox', 'Contact (optional)').fill(' rider@example.com ');
  await app.tap('Send');
  await expect(app.text('Feedback queued. It will be sent when you are back online.')).toBeVisible();
  await app.restart();
  await app.tap('Settings');
  await expect(entry(app)).toContainText('Queued: 1');
  expect(server.requests).toEqual([]);

  await app.set({ online: true });
  await expect(entry(app)).not.toContainText('Queued');
  expect(server.posted).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      type: 'bug',
      message: MESSAGE,
      contact: 'rider@example.com',
      appVersion: version,
      datasetVersion: versionOfRelease(0),
      status: 'queued',
      createdAt: '2027-01-11T23:30:00.000Z',
    },
  ]);
  await entry(app).tap();
  await expect(app.text(/^Sent$/)).toBeVisible();
  await expect(app.text(MESSAGE)).toBeVisible();
});

test('after five failures the rider sees it failed, and retries it under the same id', async ({
  app,
  page,
  server,
  expectedFailures,
}) => {
  expectedFailures.push(/^feedback: .* 500/);
  server.set({ feedback: 'error' });
  await write(app);
  await app.tap('Send');
  await expect(app.text('Could not send it yet.')).toBeVisible();
  for (const day of [13, 14, 15, 16]) {
    await expect(entry(app)).toContainText('Queued: 1');
    await app.set({ now: `2027-01-${day}T06:30` });
    await comeToForeground(page);
  }
  await expect(app.text('Your feedback could not be sent.')).toBeVisible();
  await expect(entry(app)).toContainText('Failed: 1');
  expect(server.posted).toHaveLength(5);

  server.set({ feedback: 'none' });
  await reopen(app);
  await app.tap('Try again');
  await expect(app.text('Feedback sent. Thank you!')).toBeVisible();
  expect(server.posted).toEqual(Array(6).fill(server.posted[0]));
});

test('a post that is redirected to a login page stays queued, and can be sent now', async ({
  app,
  server,
}) => {
  server.set({ feedback: 'redirect' });
  await write(app);
  await app.tap('Send');
  await expect(app.text('Could not send it yet.')).toBeVisible();

  server.set({ feedback: 'none' });
  await reopen(app);
  expect(server.posted).toHaveLength(1);
  await app.tap('Send now');
  await expect(app.text(/^Sent$/)).toBeVisible();
});

test('a queued item is deleted after a question, and never sent', async ({ app, server }) => {
  await write(app, { online: false });
  await app.tap('Send');
  await expect(entry(app)).toContainText('Queued: 1');
  await reopen(app);
  await app.tap('Delete');
  await app.role('dialog', 'Delete this feedback?').getByRole('button', { name: 'Delete' }).tap();
  await expect(app.text(MESSAGE)).toBeHidden();
  await app.set({ online: true });
  await reopen(app);
  expect(server.posted).toEqual([]);
});

test('a draft outlives a restart, until it is sent', async ({ app }) => {
  await write(app);
  await app.role('radio', 'Bug').tap();
  await reopen(app);
  await expect(message(app)).toHaveValue(MESSAGE);
  await expect(app.role('radio', 'Bug')).toBeChecked();
  await app.tap('Send');
  await expect(app.text('Feedback sent. Thank you!')).toBeVisible();
  await reopen(app);
  await expect(message(app)).toHaveValue('');
});

test('the message takes 10 to 2000 characters, and the contact 120', async ({ app, server }) => {
  await write(app);
  await message(app).fill('  123456789  ');
  await expect(app.text(/^9\/2000$/)).toBeVisible();
  await app.tap('Send');
  await expect(app.role('alert')).toHaveText('Write at least 10 characters.');
  await message(app).fill('m'.repeat(2001));
  await expect(app.role('alert')).toBeHidden();
  await app.role('textbox', 'Contact (optional)').fill('c'.repeat(121));
  await app.tap('Send');
  await expect(app.text('Feedback sent. Thank you!')).toBeVisible();
  expect(server.posted).toMatchObject([{ message: 'm'.repeat(2000), contact: 'c'.repeat(120) }]);
});

test('typed text is lost neither to a full disk nor without a question', async ({ app, server }) => {
  await write(app, { diskFull: true });
  await app.tap('Send');
  await expect(app.text('Could not save this on your phone.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep writing');
  await expect(message(app)).toHaveValue(MESSAGE);
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.role('heading', 'Settings')).toBeVisible();
  expect(server.posted).toEqual([]);
});
