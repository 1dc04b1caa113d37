import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useWording } from '../../../components/common';
import { EmptyState } from '../../../components/ui';
import type { Mode } from '../../../transit/model';

export function NoRoute({ needed, onSwitchOn }: { needed: Mode[]; onSwitchOn(modes: Mode[]): void }) {
  const { t } = useWording();
  const modes = needed.join(t('journey.and'));
  return (
    <EmptyState
      glyph={faRoute}
      title={t('route.none')}
      text={modes ? t('route.needs', { modes }) : t('route.noTrains')}
      action={
        modes ? { label: t('route.switchOn', { modes }), onPress: () => onSwitchOn(needed) } : undefined
      }
    />
  );
}
