import { setImmediate } from 'node:timers/promises';
import type { Platform } from '../../scripts/phone/tools';
import { layoutFaults } from './layoutFaults';
import { MODELS, type Model } from './models';
import { Phone } from './phone';
import { Rider } from './rider';
import { TOUR, type Look } from './tour';

/** Gives the number of screens seen. */
async function takeTour(model: Model): Promise<number> {
  const phone = await Phone.of(model);
  const rider = new Rider(phone);
  /** The screen on which each fault was first seen. */
  const faults = new Map<string, string>();
  let screens = 0;
  const look: Look = (screen, words) => {
    rider.expect(words);
    screens++;
    for (const fault of layoutFaults(phone.app.surface.root, model.screen, phone.layOut)) {
      if (!faults.has(fault)) faults.set(fault, screen);
    }
  };
  for (const chapter of TOUR) {
    chapter(rider, look);
    // Only now does Node find a promise that the app left rejected, and end the process.
    await setImmediate();
  }
  if (faults.size === 0) return screens;
  throw new Error(
    ['The layout differs.', ...[...faults].map(([fault, screen]) => `${screen}: ${fault}`)].join('\n'),
  );
}

/** Runs a bundle that is built already on each of its platform's phones. */
export async function checkOnPhones(platform: Platform) {
  for (const model of MODELS.filter(other => other.platform === platform)) {
    const screens = await takeTour(model).catch(error => {
      throw new Error(`On ${model.name}: ${error.stack}`);
    });
    console.log(`${platform}: ${screens} screens on ${model.name}`);
  }
}
