import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  leading?: ReactNode;
  /** Shares its row's spare width with its siblings. */
  grow?: boolean;
}

export function Chip({ label, role = 'button', selected = false, leading, grow, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, grow && styles.grow, selected && styles.selected]}
      {...props}
    >
      {leading}
      <Text type="label" ink={selected || role === 'button' ? 'accent' : 'label'}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles(colours => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  grow: { flexGrow: 1, paddingHorizontal: space.s },
  selected: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
