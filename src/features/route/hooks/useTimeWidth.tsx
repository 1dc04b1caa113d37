import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../../components/common';
import { Text } from '../../../components/ui';

/** Room for a time at the usual text size, so that there nothing is drawn twice. */
const USUAL_WIDTH = { exact: 42, estimated: 52 };

const TimeWidthContext = createContext(USUAL_WIDTH.exact);

/** Measures one unseen time in the rider's text size, for all the columns below it. */
export function TimeWidthProvider({ children }: { children: ReactNode }) {
  const { roughly, time } = useWording();
  const usual = USUAL_WIDTH[roughly ? 'estimated' : 'exact'];
  const [width, setWidth] = useState(usual);
  return (
    <TimeWidthContext value={width}>
      <Text
        aria-hidden
        type="label"
        tabular
        style={styles.unseen}
        onLayout={({ nativeEvent }) => setWidth(Math.max(usual, Math.ceil(nativeEvent.layout.width) + 1))}
      >
        {time(0)}
      </Text>
      {children}
    </TimeWidthContext>
  );
}

export const useTimeWidth = (): number => useContext(TimeWidthContext);

/** A time this wide leaves no room beside it for a station's name. */
export const isLargeText = (timeWidth: number): boolean => timeWidth > 64;

const styles = StyleSheet.create({ unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
