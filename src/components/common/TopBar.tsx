import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../theme';
import { Text } from '../ui';

const LONG_TITLE = 16;

interface Props {
  title: string;
  wordmark?: boolean;
  /** With one, the title is centred. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, wordmark, leading, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      {leading}
      <View style={[styles.middle, !leading && styles.flush]}>
        <Text
          role="heading"
          type={wordmark ? 'wordmark' : title.length > LONG_TITLE ? 'value' : 'heading'}
          ink={wordmark ? 'accent' : 'text'}
          centred={Boolean(leading)}
        >
          {title}
        </Text>
      </View>
      <View style={styles.action}>{trailing}</View>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  middle: { flex: 1, minHeight: size.bar, justifyContent: 'center', paddingVertical: space.xs },
  flush: { paddingLeft: space.m - space.xs },
  action: { minWidth: size.action, flexDirection: 'row' },
}));
