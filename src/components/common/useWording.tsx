import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../i18n';
import { createWording, type Wording } from '../../i18n/wording';
import { useDataset } from '../../store/useDataset';

const WordingContext = createContext<Wording | undefined>(undefined);

/** Makes the one wording that the whole app shares, and another for each new language or dataset. */
export function WordingProvider({ children }: { children: ReactNode }) {
  const language = useTranslation().i18n.language as Language;
  const dataset = useDataset();
  const wording = useMemo(() => createWording(language, dataset), [language, dataset]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

/** The strings, and the names of the dataset in use, in the rider's language. */
export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('There is no WordingProvider around this component.');
  return wording;
}
