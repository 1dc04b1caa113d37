import { create } from 'zustand';
import { services, timestamp } from '../../services';
import type { DatasetHost } from '../../services/datasetHost';
import { discard, isIntact } from '../../services/downloads';
import { keepIfRoom } from '../../store/keepIfRoom';
import { bundledDataset, switchDataset, useDataset } from '../../store/useDataset';
import { checkDataset, MAX_DATASET_BYTES } from '../../transit/dataset/check';
import { FORMAT, type DatasetFile } from '../../transit/dataset/format';
import { datasetFileName, type Manifest } from '../../transit/dataset/manifest';
import { openDataset } from '../../transit/dataset/open';
import { useDatasetMeta, type Installed } from './meta';
import { isMisdated, outranksBundled } from './ranking';

/** Whether the bundled dataset is standing in for a newer download that is damaged or gone. */
export const useDownloadLost = create(() => false);

const readJson = async (name: string): Promise<unknown> => JSON.parse(await services().files.readText(name));

/** Downloads, checks and switches to a dataset. If it rejects, nothing has changed. */
export function install(host: DatasetHost, manifest: Manifest, signal: AbortSignal): Promise<void> {
  const { version, publishedAt, sha256, fileSize } = manifest;
  const hostedName = datasetFileName(version);
  return host.fetchFile(
    { hostedName, expected: manifest, maxBytes: MAX_DATASET_BYTES, signal },
    async localPath => {
      const dataset = openDataset(checkDataset(await readJson(localPath)));
      if (dataset.version !== version) throw new Error(`Dataset ${version} calls itself ${dataset.version}.`);

      const replaced = useDatasetMeta.getState().installed;
      const outranks = isMisdated(bundledDataset.version, manifest) ? bundledDataset.version : undefined;
      const installed = {
        version,
        publishedAt,
        sha256,
        fileSize,
        installedAt: timestamp(),
        localPath,
        outranks,
      };
      await useDatasetMeta.commit(() => ({ installed }));
      switchDataset(outranksBundled(installed) ? dataset : bundledDataset);
      useDownloadLost.setState(false);
      if (replaced) await discard(replaced.localPath);
    },
  );
}

/** A download that is on record but not in use: it is damaged, of another format or older than the bundled one. */
export const unusedDownload = (): Installed | undefined =>
  useDataset.getState() === bundledDataset ? useDatasetMeta.getState().installed : undefined;

export async function dropUnusedDownload() {
  const unused = unusedDownload();
  if (!unused) return;
  await discard(unused.localPath);
  await keepIfRoom(useDatasetMeta, { installed: undefined });
  useDownloadLost.setState(false);
}

/** Switches to the download if it is newer, whole and of this format. Its hash stands for the checks at install. */
export async function openInstalled() {
  const installed = unusedDownload();
  if (!installed || !outranksBundled(installed)) return;
  const [intact, file] = await Promise.all([
    isIntact(installed.localPath, installed.sha256),
    readJson(installed.localPath).catch(() => undefined) as Promise<DatasetFile | undefined>,
  ]);
  const updatedMeanwhile = !unusedDownload();
  if (updatedMeanwhile) return;
  useDownloadLost.setState(!intact || !file);
  if (intact && file?.format === FORMAT) switchDataset(openDataset(file));
}
