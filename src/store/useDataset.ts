import { create } from 'zustand';
import bundled from '../../generated/dataset.json';
import type { DatasetFile } from '../transit/dataset/format';
import { openDataset, type Dataset } from '../transit/dataset/open';

export const bundledDataset = openDataset(bundled as unknown as DatasetFile);

/** The dataset in use. Open screens follow a switch. */
export const useDataset = create<Dataset>(() => bundledDataset);

export const switchDataset = (dataset: Dataset) => useDataset.setState(dataset, true);
