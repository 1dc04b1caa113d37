import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';
import { Row } from './Layout';
import { useKeptInView } from './useKeptInView';

interface Props<T> {
  label: string;
  options: { value: T; label: string; leading?: ReactNode }[];
  value: T;
  onChange(value: T): void;
  /** Keeps to one line that scrolls to the screen's edges, with the chosen chip in view. */
  scrolls?: boolean;
}

/** Chips of which exactly one is chosen. */
export function Choices<T>({ label, options, value, onChange, scrolls }: Props<T>) {
  const { scroller, noteLayout } = useKeptInView(options.find(option => option.value === value)?.label);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          leading={option.leading}
          grow={!scrolls}
          selected={option.value === value}
          onLayout={scrolls ? event => noteLayout(option.label, event) : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.m },
  inset: { paddingHorizontal: space.m },
});
