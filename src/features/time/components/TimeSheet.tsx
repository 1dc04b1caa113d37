import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useWording } from '../../../components/common';
import { Sheet } from '../../../components/modals';
import { Button, Chip, Choices, Icon, Row } from '../../../components/ui';
import { useNow } from '../../../store/useNow';
import { space } from '../../../theme';
import { clockText, dayOf, midnightOf, sinceMidnight, type When } from '../../../transit/clock';
import { Dial } from './Dial';
import { Presets } from './Presets';

const DAYS_OFFERED = 7;
const WIDEST_DIAL = 170;

interface Props {
  when: When;
  onConfirm(when: When): void;
  onClose(): void;
}

export function TimeSheet({ when, onConfirm, onClose }: Props) {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const [draft, setDraft] = useState(when);
  const width = Math.min(WIDEST_DIAL, (useWindowDimensions().width - 3 * space.m) / 2);

  const at = draft === 'now' ? now : draft;
  const [today, day, minutes] = [dayOf(now), dayOf(at), sinceMidnight(at)];
  const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
  const setMinutes = (value: number) => setDraft(midnightOf(day) + value);
  const days = Array.from({ length: DAYS_OFFERED }, (_, i) => ({
    value: today + i,
    label: wording.relativeDate(today + i, today),
  }));
  const dated = (['time.confirmToday', 'time.confirmTomorrow'] as const)[day - today] ?? 'time.confirmOn';
  const label =
    draft === 'now' ? t('time.confirmNow') : t(dated, { date: wording.date(day), time: clockText(at) });

  function confirm() {
    onConfirm(draft);
    onClose();
  }

  return (
    <Sheet title={t('time.title')} onClose={onClose} footer={<Button label={label} onPress={confirm} />}>
      <Row>
        <Chip
          role="radio"
          label={t('time.departNow')}
          leading={<Icon glyph={faClock} size={14} />}
          selected={draft === 'now'}
          onPress={() => setDraft('now')}
        />
      </Row>
      <Choices
        scrolls
        label={t('time.day')}
        options={days}
        value={day}
        onChange={value => setDraft(midnightOf(value) + minutes)}
      />
      <Presets when={draft} onPick={setMinutes} />
      <Row style={styles.dials}>
        <Dial
          label={t('time.hour')}
          value={hour}
          steps={24}
          markEvery={3}
          width={width}
          onChange={value => setMinutes(value * 60 + minute)}
        />
        <Dial
          label={t('time.minute')}
          value={minute}
          steps={60}
          markEvery={10}
          width={width}
          onChange={value => setMinutes(hour * 60 + value)}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ dials: { justifyContent: 'space-around' } });
