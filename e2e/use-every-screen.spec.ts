import AxeBuilder from '@axe-core/playwright';
import { doubleText, layoutFaults } from './support/inspect';
import { expect, test } from './support/test';
import { tour } from './support/tour';

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['id', 'dark'],
]) {
  test.describe(`at 320 dp, in "${language}" and the ${colorScheme} theme`, () => {
    test.use({
      locale: language,
      colorScheme,
      viewport: { width: 320, height: 640 },
      contextOptions: { reducedMotion: 'reduce' },
    });
    test.slow();

    test('axe finds nothing serious, no text is cut off, and every target is 44 dp', async ({
      app,
      page,
    }) => {
      await tour(app, language, async name => {
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        const faults = [
          ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          ...(await page.evaluate(layoutFaults)),
        ];
        expect.soft(faults, name).toEqual([]);
      });
    });

    test('no text is cut off at 200%', async ({ app, page }) => {
      await tour(app, language, async name => {
        if (name === 'plan-empty') await page.evaluate(doubleText);
        await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        await expect.poll(() => page.evaluate(layoutFaults), name).toEqual([]);
      });
    });
  });
}
