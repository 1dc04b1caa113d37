import { useOutbox } from '../../features/feedback';
import { useStoredMap } from '../../features/map';
import { useBookmarks } from '../../features/saved';
import { useRecentStations } from '../../features/stations';
import { useDatasetMeta } from '../../features/updates';
import { provideServices } from '../../services';
import { loadRecords, useStorageTrouble } from '../storedStore';
import { restorePlanForm, usePlanForm } from '../usePlanForm';
import { useSettings } from '../useSettings';
// Every key, as that release wrote it. Never edit it: add a file for each release that changes a format.
import firstRelease from './released/1.0.0.json';

const stores = {
  bookmarks: useBookmarks,
  dataset: useDatasetMeta,
  feedback: useOutbox,
  map: useStoredMap,
  plan: usePlanForm,
  recentStations: useRecentStations,
  settings: useSettings,
};

describe('what Sambung 1.0.0 stored', () => {
  let disk, allRead;
  beforeEach(async () => {
    disk = { ...firstRelease };
    const storage = { read: async key => disk[key] ?? null, write: async (key, text) => (disk[key] = text) };
    provideServices({ storage, now: () => 0 });
    allRead = await loadRecords();
    restorePlanForm();
  });

  it('is read without trouble, and left as it was', () => {
    expect([allRead, useStorageTrouble.getState().trouble, disk]).toEqual([true, undefined, firstRelease]);
  });

  it.each(Object.keys(firstRelease))('opens whole: %s', key => {
    expect(stores[key].getState()).toMatchObject(JSON.parse(firstRelease[key]).data);
  });

  it('gains the normal time at changes, and keeps the other settings when that is changed', async () => {
    expect(useSettings.getState().extraMinutes).toBe(0);
    await useSettings.update(() => ({ extraMinutes: 6 }));
    expect(JSON.parse(disk.settings).data).toEqual({
      ...JSON.parse(firstRelease.settings).data,
      extraMinutes: 6,
    });
  });
});
