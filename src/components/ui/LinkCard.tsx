import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card } from './Card';
import { Icon, IconTile, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  glyph: Glyph;
  title: string;
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkCard({ glyph, title, children, ...props }: Props) {
  return (
    <Touch {...props}>
      <Card style={styles.card}>
        <IconTile glyph={glyph} />
        <Stack fill gap="xs">
          <Text type="value">{title}</Text>
          {children}
        </Stack>
        <Icon glyph={faChevronRight} ink="quiet" size={12} />
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s + space.xs,
    paddingVertical: space.s + space.xs,
  },
});
