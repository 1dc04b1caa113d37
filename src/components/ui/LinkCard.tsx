import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { space, themedStyles } from '../../theme';
import { cardStyle } from './Card';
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
    <Touch style={useStyles().card} {...props}>
      <IconTile glyph={glyph} />
      <Stack fill gap="xs">
        <Text type="value">{title}</Text>
        {children}
      </Stack>
      <Icon glyph={faChevronRight} ink="quiet" size={12} />
    </Touch>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    ...cardStyle(colours),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s + space.xs,
    paddingVertical: space.s + space.xs,
  },
}));
