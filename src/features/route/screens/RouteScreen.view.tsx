import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { footnote } from '../../../i18n/journey';
import { space } from '../../../theme';
import { hasLeft } from '../../../transit/progress';
import { Footer } from '../components/Footer';
import { Hints } from '../components/Hints';
import { NextStep } from '../components/NextStep';
import { SummaryCard } from '../components/SummaryCard';
import { Timeline } from '../components/Timeline';
import { Warnings } from '../components/Warnings';
import { isLargeText, useTimeWidth } from '../hooks/useTimeWidth';
import type { Result } from '../result';

export function RouteView(result: Result) {
  const wording = useWording();
  const { itinerary, now } = result;
  const isLarge = isLargeText(useTimeWidth());
  const byTrain = itinerary.rides.length > 0;
  // The screen opens on its summary, and draws the rest while it slides in.
  const opened = useDeferredValue(true, false);

  return (
    <>
      <Page contentContainerStyle={styles.column}>
        {isLarge && (
          <Text type="value" role="heading">
            {wording.ends(itinerary.journey)}
          </Text>
        )}
        {byTrain && hasLeft(itinerary.journey, now) && <NextStep itinerary={itinerary} now={now} />}
        <Warnings {...result} />
        <SummaryCard {...result} />
        {opened && (
          <>
            <Hints {...result} />
            <Timeline {...result} />
            <Text type="caption" ink="quiet" centred>
              {footnote(wording, itinerary)}
            </Text>
          </>
        )}
      </Page>
      {opened && byTrain && <Footer {...result} />}
    </>
  );
}

const styles = StyleSheet.create({ column: { gap: space.s, padding: space.s + space.xs } });
