import * as v from 'valibot';
import { services, timestamp } from '../../services';
import type { DatasetHost } from '../../services/datasetHost';
import { discard, isIntact } from '../../services/downloads';
import { storedStore } from '../../store/storedStore';
import { switchDataset, useDataset } from '../../store/useDataset';
import { checkDataset } from '../../transit/dataset/check';
import { FORMAT, type DatasetFile } from '../../transit/dataset/format';
import { datasetFileName, hostedFileSchema, type Manifest } from '../../transit/dataset/manifest';
import { openDataset } from '../../transit/dataset/open';
import { isNewer } from '../../transit/dataset/version';

const moment = v.pipe(v.string(), v.isoTimestamp());

const metaSchema = v.object({
  /** The downloaded dataset. Storing this is the one step that switches to it. */
  installed: v.optional(
    v.object({
      ...hostedFileSchema.entries,
      publishedAt: moment,
      installedAt: moment,
      localPath: v.string(),
    }),
  ),
  /** The last check that succeeded. */
  lastCheckedAt: v.optional(moment),
});

export const useDatasetMeta = storedStore<v.InferOutput<typeof metaSchema>>({
  key: 'dataset',
  version: 1,
  schema: metaSchema,
  initial: {},
});

export const isUpgrade = ({ version }: { version: string }) =>
  isNewer(version, useDataset.getState().version);

const readJson = async (name: string): Promise<unknown> => JSON.parse(await services().files.readText(name));

/** Downloads, checks and switches to a dataset. If it rejects, nothing has changed. */
export function install(host: DatasetHost, manifest: Manifest): Promise<void> {
  const { version, publishedAt, sha256, fileSize } = manifest;
  return host.fetchFile(datasetFileName(version), manifest, async localPath => {
    const dataset = openDataset(checkDataset(await readJson(localPath)));
    if (dataset.version !== version) throw new Error(`Dataset ${version} calls itself ${dataset.version}.`);

    const replaced = useDatasetMeta.getState().installed;
    const now = timestamp();
    await useDatasetMeta.commit(() => ({
      installed: { version, publishedAt, sha256, fileSize, installedAt: now, localPath },
      lastCheckedAt: now,
    }));
    switchDataset(dataset);
    if (replaced) await discard(replaced.localPath);
  });
}

/** Switches to the downloaded dataset if it is newer and whole. Its hash stands for the checks at install. */
export async function openInstalled() {
  const { installed } = useDatasetMeta.getState();
  if (!installed || !isUpgrade(installed)) return;
  const [intact, file] = await Promise.all([
    isIntact(installed.localPath, installed.sha256),
    readJson(installed.localPath).catch(() => undefined) as Promise<DatasetFile | undefined>,
  ]);
  if (intact && file?.format === FORMAT && isUpgrade(file)) switchDataset(openDataset(file));
}
