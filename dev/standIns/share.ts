import { phoneEffects } from './effects';

/** React Native's Share calls this in a browser, and few desktop ones have it. */
export function standInForShareSheet() {
  navigator.share = async data => {
    phoneEffects.push(`share: ${data?.text}`);
    console.info(data?.text);
  };
}
