import { restorePlanForm } from '../features/plan';
import { useBookmarks } from '../features/saved';
import { useRecentStations } from '../features/stations';
import { i18n } from '../i18n';
import { languageInUse, useSettings, type Settings } from '../store/useSettings';

function applyLanguage(settings: Settings) {
  const language = languageInUse(settings);
  if (language !== i18n.language) i18n.changeLanguage(language);
}
useSettings.subscribe(applyLanguage);

/** Reads all that the first screen depends on. It never rejects: each record reports its own trouble. */
export async function restoreState() {
  await Promise.all([useSettings.load(), useBookmarks.load(), useRecentStations.load(), restorePlanForm()]);
  applyLanguage(useSettings.getState());
}
