import { AppState } from 'react-native';
import { showToast } from '../components/common';
import { sendQueued } from '../features/feedback';
import { forgetEnded } from '../features/kept';
import { syncMap, useStoredMap } from '../features/map';
import { checkIfDue, openInstalled, useDatasetMeta, useDownloadLost } from '../features/updates';
import { i18n } from '../i18n';
import { services } from '../services';
import { discardLeftovers } from '../services/downloads';
import { loadRecords } from '../store/storedStore';
import { currentMinute } from '../store/useNow';
import { restorePlanForm } from '../store/usePlanForm';
import { languageInUse, useSettings, type Settings } from '../store/useSettings';
import './records';

function applyLanguage(settings: Settings) {
  const language = languageInUse(settings);
  if (language !== i18n.language) i18n.changeLanguage(language);
}
useSettings.subscribe(applyLanguage);

/** Reads all that the first screen depends on. It never rejects: each record reports its own trouble. */
export async function restoreState() {
  const allRead = await loadRecords();
  await openInstalled();
  restorePlanForm();
  applyLanguage(useSettings.getState());
  // A record that could not be read may name any of the files.
  if (!allRead) return;
  discardLeftovers([useDatasetMeta.getState().installed?.localPath, useStoredMap.getState().map?.localPath]);
}

function syncInFront() {
  checkIfDue();
  syncMap();
  sendQueued();
}

/** In turn, because the system allows about 30 s and the timetable matters most. */
async function syncInBackground() {
  await forgetEnded(currentMinute());
  if (!useSettings.getState().autoUpdate) return;
  await checkIfDue();
  await syncMap();
}

export const syncWhileClosed = () => restoreState().then(syncInBackground);

/** Does what needs the network now, and whenever there is a new chance to. Returns how to stop. */
export function keepInSync(): () => void {
  const { background, connectivity } = services();
  if (useDownloadLost.getState()) showToast({ text: i18n.t('updates.lost'), tone: 'error' });
  syncInFront();
  background.schedule(syncInBackground);
  const waking = AppState.addEventListener('change', state => state === 'active' && syncInFront());
  const stopWatching = connectivity.onChange(online => online && syncInFront());
  return () => {
    waking.remove();
    stopWatching();
  };
}
