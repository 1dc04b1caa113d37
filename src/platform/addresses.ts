import { SAMBUNG_DATASET_URL, SAMBUNG_FEEDBACK_URL } from '@env';

/** Anything but an HTTPS address counts as none. */
const httpsOnly = (address = '') => (/^https:\/\/[^\s/]\S*$/.test(address) ? address : undefined);

export const datasetAddress = httpsOnly(SAMBUNG_DATASET_URL);
export const feedbackAddress = httpsOnly(SAMBUNG_FEEDBACK_URL);
