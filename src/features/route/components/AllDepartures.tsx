import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../../components/common';
import { Sheet, type SheetHandle } from '../../../components/modals';
import { Chip, Row } from '../../../components/ui';
import { dotted } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { serviceDayOf, type Day, type Minute } from '../../../transit/clock';
import { chargesOf, totalOf } from '../../../transit/fares';
import { keyOf, type Journey } from '../../../transit/journey';
import { hasLeft } from '../../../transit/progress';
import type { Departures } from '../hooks/useDepartures';
import { JourneyRow } from './JourneyRow';

const STAYS_PUT = { disabled: true };

interface Props {
  departures: Departures;
  now: Minute;
  onChoose(journey: Journey): void;
  onClose(): void;
}

export function AllDepartures({
  departures: { list, shownAt, last, nameOf },
  now,
  onChoose,
  onClose,
}: Props) {
  const { t, time, date } = useWording();
  const dataset = useDataset();
  const sheet = useRef<SheetHandle>(null);
  const rows = useRef<FlashListRef<Journey>>(null);
  const { serviceDay } = list[shownAt];
  const usualFare = totalOf(chargesOf(dataset, list[shownAt]));
  const dayText = (day: Day) =>
    dotted(
      date(day),
      t(dataset.estimated ? 'journey.byEstimate' : `journey.${dataset.calendar.kindOf(day)}`),
    );
  const listsToday = list[0].serviceDay <= serviceDayOf(now);
  const jumps = [
    { label: t('route.first'), index: list.findIndex(journey => journey.serviceDay === serviceDay) },
    { label: t('time.now'), index: listsToday ? list.findIndex(journey => !hasLeft(journey, now)) : -1 },
    {
      label: last ? t('route.lastAt', { time: time(last.depart) }) : '',
      index: last ? list.indexOf(last) : -1,
    },
  ].filter(({ index }) => index >= 0);

  const choose = useCallback(
    (journey: Journey) => {
      onChoose(journey);
      sheet.current?.close();
    },
    [onChoose],
  );

  return (
    <Sheet ref={sheet} tall title={t('route.all')} subtitle={dayText(serviceDay)} onClose={onClose}>
      <Row wrap style={styles.jumps}>
        {jumps.map(({ label, index }) => (
          <Chip
            key={label}
            grow
            label={label}
            onPress={() => rows.current?.scrollToIndex({ index, animated: false })}
          />
        ))}
      </Row>
      <FlashList
        ref={rows}
        role="radiogroup"
        aria-label={t('route.all')}
        data={list}
        keyExtractor={keyOf}
        initialScrollIndex={shownAt}
        drawDistance={100}
        maintainVisibleContentPosition={STAYS_PUT}
        renderItem={({ item, index }) => (
          <JourneyRow
            journey={item}
            heading={
              item.serviceDay === (list[index - 1]?.serviceDay ?? serviceDay)
                ? undefined
                : dayText(item.serviceDay)
            }
            chosen={index === shownAt}
            gone={hasLeft(item, now)}
            name={nameOf(item)}
            usualFare={usualFare}
            onChoose={choose}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ jumps: { paddingHorizontal: space.m, paddingVertical: space.s } });
