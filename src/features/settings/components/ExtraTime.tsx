import { useRef } from 'react';
import { useWording } from '../../../components/common';
import { Sheet, type SheetHandle } from '../../../components/modals';
import { Choices, Text } from '../../../components/ui';
import { useSettings } from '../../../store/useSettings';
import { EXTRAS, type Extra } from '../../../transit/model';

/** The "Time at changes" setting: what it does, and its choices. */
export function ExtraTime({ onChosen }: { onChosen?(): void }) {
  const { t } = useWording();
  const extra = useSettings(settings => settings.extraMinutes);
  const labelOf = (minutes: Extra) =>
    minutes === 0 ? t('settings.noExtra') : t('settings.extraMinutes', { minutes });

  function choose(extraMinutes: Extra) {
    useSettings.update(() => ({ extraMinutes }));
    onChosen?.();
  }

  return (
    <>
      <Text ink="label">{t('settings.extraTimeText')}</Text>
      <Choices
        label={t('settings.extraTime')}
        options={EXTRAS.map(value => ({ value, label: labelOf(value) }))}
        value={extra}
        onChange={choose}
      />
    </>
  );
}

export function ExtraTimeSheet({ onClose }: { onClose(): void }) {
  const { t } = useWording();
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={t('settings.extraTime')} onClose={onClose}>
      <ExtraTime onChosen={() => sheet.current?.close()} />
    </Sheet>
  );
}
