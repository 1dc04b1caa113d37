import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, tones, useColours, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  text: string;
  tone?: Tone;
  glyph?: Glyph;
  action?: Action;
  children?: ReactNode;
}

/** A sentence that the rider should not miss. */
export function Notice({ text, tone = 'caution', glyph = faCircleInfo, action, children }: Props) {
  useAnnouncement(text);
  const styles = useStyles();
  const { ink, ground } = tones[tone];
  return (
    <Stack gap="s" style={[styles.notice, { backgroundColor: useColours()[ground] }]}>
      <Row style={styles.line}>
        <View style={styles.icon}>
          <Icon glyph={glyph} ink={ink} />
        </View>
        <Text type="label" ink={ink}>
          {text}
        </Text>
      </Row>
      {children}
      {action && <Button look="tinted" {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  notice: {
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  line: { alignItems: 'flex-start' },
  icon: { paddingTop: 2 },
}));
