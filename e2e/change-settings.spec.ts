import { expect, test } from './support/test';

const [DARK_INK, LIGHT_INK] = ['rgb(26, 26, 26)', 'rgb(242, 244, 247)'];

test('the System theme follows the phone live', async ({ app, page }) => {
  await app.open();
  await expect(app.text('Where to?')).toHaveCSS('color', DARK_INK);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.text('Where to?')).toHaveCSS('color', LIGHT_INK);
});

test('theme and language apply at once, and a restart shows no frame of the old ones', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Settings');
  await app.role('radio', 'Dark').tap();
  await app.role('radio', 'Bahasa Indonesia').tap();
  await expect(app.role('heading', 'Pengaturan')).toHaveCSS('color', LIGHT_INK);

  await page.addInitScript(() => {
    window.titles = new Set();
    new MutationObserver(() => {
      const title = document.querySelectorAll('h1')[1];
      if (title) window.titles.add(`${title.textContent} ${getComputedStyle(title).color}`);
    }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  });
  await app.restart();
  expect(await page.evaluate(() => [...window.titles])).toEqual([`Ke mana? ${LIGHT_INK}`]);
});

test.describe('on an Indonesian phone', () => {
  test.use({ locale: 'id-ID' });

  test('starts in Indonesian', async ({ app }) => {
    await app.open();
    await expect(app.button('Cari rute')).toBeVisible();
  });
});

test('reports a setting that could not be saved', async ({ app }) => {
  await app.open({ diskFull: true, online: false });
  await app.role('checkbox', 'LRT').tap();
  await expect(app.text('Could not save this on your phone')).toBeVisible();
});

test('About has the version, the privacy promise, the credit and who we are not', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap('About Sambung');
  for (const text of [
    /^Version \d+\.\d+\.\d+$/,
    'never stored or sent',
    'OpenStreetMap',
    'Open Database License',
    'We are not KAI Commuter',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
});

test('settings from the first release gain "Time at changes", which outlives a restart', async ({ app }) => {
  await app.open({ stored: { settings: { theme: 'dark', autoUpdate: false, enabledModes: ['KRL'] } } });
  await app.tap('Settings');
  await expect(app.role('radio', 'Normal')).toBeChecked();
  await app.role('radio', '+3 min').tap();
  await app.restart();
  await app.tap('Settings');
  await expect(app.role('radio', '+3 min')).toBeChecked();
  await expect(app.role('radio', 'Dark')).toBeChecked();
});
