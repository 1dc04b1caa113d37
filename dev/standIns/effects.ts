/** What the phone would have done that a browser cannot show. Tests read `window.phoneEffects`. */
export const phoneEffects: string[] = [];

Object.assign(window, { phoneEffects });
