import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../i18n';
import { createWording, type Wording } from '../../i18n/wording';
import { useDataset } from '../../store/useDataset';

/** The strings, and the names of the dataset in use, in the rider's language. */
export function useWording(): Wording {
  const language = useTranslation().i18n.language as Language;
  const dataset = useDataset();
  return useMemo(() => createWording(language, dataset), [language, dataset]);
}
