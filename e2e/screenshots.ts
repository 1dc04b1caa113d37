// Makes the README's pictures, from the production build.
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../dev/chromium';
import { serveProductionBuild } from '../dev/productionBuild';
import { startServer } from '../dev/server';
import { run } from '../pipeline/cli/run';
import { App } from './support/app';
import { tour } from './support/tour';

const LOOKS = [
  { locale: 'en', colorScheme: 'light', screens: ['plan-kept', 'route', 'route-all'] },
  { locale: 'id', colorScheme: 'dark', screens: ['route-under-way', 'timetable'] },
];

run(async () => {
  const [site, server, browser] = await Promise.all([
    serveProductionBuild(),
    startServer(),
    chromium.launch(launchOptions),
  ]);
  for (const { screens, ...look } of LOOKS) {
    const page = await browser.newPage({ ...PHONE, ...look, baseURL: site.url, deviceScaleFactor: 1.5 });
    await page.addInitScript(`window.standInAddress = '${server.address}'`);
    await tour(
      new App(page),
      look.locale,
      name => screens.includes(name) && page.screenshot({ path: `docs/screenshots/${name}.png` }),
    );
  }
  await Promise.all([site, server, browser].map(each => each.close()));
});
