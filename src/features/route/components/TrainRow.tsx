import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { View } from 'react-native';
import { LineChip } from '../../../components/common';
import { Icon, Text, Touch } from '../../../components/ui';
import type { SectionText } from '../../../i18n/journey';
import { dotted, wrappingAtDots } from '../../../i18n/wording';
import { radius, space, themedStyles } from '../../../theme';
import type { Line } from '../../../transit/model';
import { isLargeText, useTimeWidth } from '../hooks/useTimeWidth';

interface Props {
  line: Line;
  text: SectionText;
  warnings: string[];
  /** Missing where there is no stop on the way. */
  unfolded?: boolean;
  onToggle(): void;
}

export function TrainRow({ line, text, warnings, unfolded, onToggle }: Props) {
  const styles = useStyles();
  const isLarge = isLargeText(useTimeWidth());
  const folds = unfolded !== undefined;
  const Box = folds ? Touch : View;
  return (
    <>
      <Box accessible aria-expanded={unfolded} style={styles.row} onPress={folds ? onToggle : undefined}>
        <LineChip line={line} />
        <View style={isLarge ? styles.below : styles.beside}>
          <Text type="label">{text.direction}</Text>
          <Text type="caption" ink="quiet">
            {wrappingAtDots(dotted(text.line, text.train, text.length))}
          </Text>
        </View>
        {folds && <Icon glyph={unfolded ? faChevronUp : faChevronDown} size={12} />}
      </Box>
      {warnings.map(warning => (
        <Text key={warning} type="caption" ink="caution" style={styles.warning}>
          {warning}
        </Text>
      ))}
    </>
  );
}

const useStyles = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'center',
    columnGap: space.s,
    paddingBottom: 2,
  },
  beside: { flex: 1 },
  below: { width: '100%' },
  warning: {
    marginVertical: 2,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colours.cautionGround,
  },
}));
