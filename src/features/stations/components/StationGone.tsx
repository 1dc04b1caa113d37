import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui';

/** For a screen whose station an update has removed. */
export function StationGone() {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={faCircleQuestion}
      title={t('stations.unavailable')}
      text={t('stations.unavailableText')}
    />
  );
}
