import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  text: string;
  action?: Action;
}

export function EmptyState({ glyph, title, text, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.box} aria-live="polite">
      <View style={styles.halo}>
        <Icon glyph={glyph} size={26} />
      </View>
      <Text type="heading" role="heading" centred>
        {title}
      </Text>
      <Text ink="label" centred>
        {text}
      </Text>
      {action && <Button look="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.l,
  },
  halo: {
    width: 68,
    height: 68,
    marginBottom: space.s,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.tintBorder,
    backgroundColor: colours.tint,
  },
  action: { alignSelf: 'center', marginTop: space.s },
}));
