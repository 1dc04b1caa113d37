import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import type { JourneyText } from '../../../i18n/journey';
import { inkOn, radius, themedStyles } from '../../../theme';

/** The journey's time, split among its rides and what lies between them. */
export function ShareBar({ parts }: Pick<JourneyText, 'parts'>) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {parts.flatMap((part, i) =>
        part.kind === 'foot' ? (
          <View key={i} style={[styles.share, { flexGrow: part.minutes }]}>
            <Icon glyph={faPersonWalking} ink="label" size={12} />
          </View>
        ) : (
          part.sections.map(({ line, calls }, s) => (
            <View
              key={`${i}.${s}`}
              style={[
                styles.share,
                { flexGrow: calls[calls.length - 1].at - calls[0].at, backgroundColor: line.colour },
              ]}
            >
              <Text type="tag" style={{ color: inkOn(line.colour) }}>
                {line.code}
              </Text>
            </View>
          ))
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.border,
  },
  share: { alignItems: 'center', justifyContent: 'center', padding: 3 },
}));
