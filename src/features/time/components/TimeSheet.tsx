import { useRef, useState } from 'react';
import { useWording } from '../../../components/common';
import { Sheet, type SheetHandle } from '../../../components/modals';
import { Button, Chip, Choices, Row, useAnnouncement } from '../../../components/ui';
import { useNow } from '../../../store/useNow';
import { dayOf, type When } from '../../../transit/clock';
import type { TimeKind } from '../../../transit/model';
import { DAYS_OFFERED, draftOf, firstArrival, stillOnOffer, withDay, withTime, type Draft } from '../draft';
import { confirmText } from '../when';
import { Clock } from './Clock';
import { KindSwitch } from './KindSwitch';
import { Presets } from './Presets';

interface Props {
  when: When;
  /** Without one, the sheet offers no "Arrive by". */
  kind?: TimeKind;
  onConfirm(when: When, kind: TimeKind): void;
  onClose(): void;
}

export function TimeSheet({ when, kind, onConfirm, onClose }: Props) {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const sheet = useRef<SheetHandle>(null);
  const [edited, setEdited] = useState(when === 'now' ? undefined : draftOf(when, kind ?? 'depart', now));

  // Until the rider sets a time, the sheet follows the clock.
  const departNow = draftOf(now, 'depart', now);
  const draft = stillOnOffer(edited, now) ?? departNow;
  const chosen = draft === departNow ? 'now' : draft.at;
  const today = dayOf(now);
  const days = Array.from({ length: DAYS_OFFERED }, (_, i) => ({
    value: today + i,
    label: wording.relativeDate(today + i, today),
  }));
  const warning = draft.at < now ? t('time.passed') : undefined;
  useAnnouncement(warning);

  const change = (edit: (from: Draft) => Draft) =>
    setEdited(from => edit(stillOnOffer(from, now) ?? departNow));
  function switchKind(next: TimeKind) {
    if (chosen !== 'now') change(from => ({ ...from, kind: next }));
    else if (next === 'arrive') setEdited(draftOf(firstArrival(now), next, now));
  }
  function confirm() {
    onConfirm(chosen, draft.kind);
    sheet.current?.close();
  }

  return (
    <Sheet
      ref={sheet}
      title={t('time.title')}
      subtitle={warning ?? `${wording.date(dayOf(draft.at))} · WIB`}
      subtitleInk={warning ? 'caution' : 'quiet'}
      onClose={onClose}
      footer={<Button label={confirmText(wording, chosen, draft.kind, now)} onPress={confirm} />}
    >
      <Row wrap>
        {kind && <KindSwitch kind={draft.kind} onChange={switchKind} />}
        <Chip
          role="radio"
          label={t('time.departNow')}
          grow={kind !== undefined}
          selected={chosen === 'now'}
          onPress={() => setEdited(undefined)}
        />
      </Row>
      <Choices
        scrolls
        label={t('time.day')}
        options={days}
        value={draft.day}
        onChange={day => change(from => withDay(from, day, now))}
      />
      <Presets when={chosen} onPick={minutes => change(from => withTime(from, minutes, now))} />
      <Clock at={draft.at} now={now} onChange={change} />
    </Sheet>
  );
}
