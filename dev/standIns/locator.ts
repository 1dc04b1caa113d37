import type { Locator } from '../../src/services/location';
import { useConditions } from './conditions';
import { phoneEffects } from './effects';

/** Stands in for the system's permission prompt. */
function prompt(): Promise<'granted' | 'denied'> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'System prompt';
  dialog.innerHTML = `<form method="dialog"><p>Allow Sambung to use your location?</p>
    <button value="denied">Don’t allow</button> <button value="granted">Allow</button></form>`;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'granted' ? 'granted' : 'denied');
    }),
  );
}

export const locator: Locator = {
  get canDeclineRationale() {
    return useConditions.getState().os === 'android';
  },
  isPermitted: async () => useConditions.getState().permission === 'granted',
  async askPermission() {
    const known = useConditions.getState().permission;
    const permission = known === 'ask' ? await prompt() : known;
    useConditions.setState({ permission });
    return permission;
  },
  async locate() {
    const { location, position } = useConditions.getState();
    if (location === 'noFix') return new Promise(() => {});
    return location === 'off' ? 'off' : position;
  },
  async openSettings(failure) {
    phoneEffects.push(`settings:${failure}`);
  },
};
