/** Babel inlines these from the environment or from .env. */
declare module '@env' {
  export const SAMBUNG_DATASET_URL: string | undefined;
  export const SAMBUNG_FEEDBACK_URL: string | undefined;
}
