import { expect, test } from './support/test';

const search = (app, query) => app.page.getByRole('textbox').fill(query);

test.beforeEach(async ({ app }) => {
  await app.open({ online: false });
  await app.tap(/^To:/);
});

test('a place lists its stations, and a guess is marked as one', async ({ app }) => {
  await search(app, 'mrt sudirman');
  await expect(app.role('heading', 'Did you mean…')).toBeVisible();
  await expect(app.button(/^Dukuh Atas, MRT/)).toBeVisible();

  await search(app, 'GBK');
  await expect(app.role('heading', 'Near Gelora Bung Karno (GBK)')).toBeVisible();
  await expect(app.role('heading', 'Did you mean…')).toBeHidden();
  await app.tap(/^Palmerah, /);
  await expect(app.button(/^To: Palmerah/)).toBeVisible();
});

test('typing after a scroll shows the best match at the top', async ({ app, page }) => {
  await app.button(/^Jakarta Kota, /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.button(/^Depok, /)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await search(app, 'ta');
  await expect(app.button(/^Tanjung Barat, /)).toBeInViewport();
  await search(app, 'tanah ti');
  await expect(app.button(/^Tanah Tinggi, /)).toBeInViewport();
});
