import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { Text } from '../../../components/ui';
import { footnote } from '../../../i18n/journey';
import { space } from '../../../theme';
import { hasLeft } from '../../../transit/progress';
import { AfterOpening } from '../components/AfterOpening';
import { Footer } from '../components/Footer';
import { Hints } from '../components/Hints';
import { NextStep } from '../components/NextStep';
import { SummaryCard } from '../components/SummaryCard';
import { Timeline } from '../components/Timeline';
import { Warnings } from '../components/Warnings';
import { isLargeText, useTimeWidth } from '../hooks/useTimeWidth';
import type { Result } from '../result';

export const RouteView = memo((result: Result) => {
  const wording = useWording();
  const { itinerary, now } = result;
  const isLarge = isLargeText(useTimeWidth());
  const byTrain = itinerary.rides.length > 0;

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
        <AfterOpening>
          <Hints {...result} />
          <Timeline {...result} />
          <Text type="caption" ink="quiet" centred>
            {footnote(wording, itinerary)}
          </Text>
        </AfterOpening>
      </Page>
      <AfterOpening>{byTrain && <Footer {...result} />}</AfterOpening>
    </>
  );
});

const styles = StyleSheet.create({ column: { gap: space.s, padding: space.s + space.xs } });
