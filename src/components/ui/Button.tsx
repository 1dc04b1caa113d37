import { radius, size, space, themedStyles, type Colours } from '../../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const TYPES = { filled: 'value', tinted: 'label', link: 'label' } as const;

interface Props extends TouchProps {
  label: string;
  look?: keyof typeof TYPES;
  type?: 'tag';
}

export function Button({ label, look = 'filled', type, disabled, style, ...props }: Props) {
  const styles = useStyles();
  const activeInk = look === 'filled' ? 'onFilled' : 'accent';
  const ink = disabled ? 'quiet' : activeInk;
  return (
    <Touch
      purpose={label}
      disabled={disabled}
      style={[styles.button, styles[look], disabled && look !== 'link' && styles.disabled, style]}
      {...props}
    >
      <Text type={type ?? TYPES[look]} ink={ink} centred>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends TouchProps {
  label: string;
  glyph: Glyph;
  ink?: keyof Colours;
}

export function IconButton({ label, glyph, ink = 'label', style, ...props }: IconButtonProps) {
  return (
    <Touch aria-label={label} style={[useStyles().icon, style]} {...props}>
      <Icon glyph={glyph} ink={ink} size={20} />
    </Touch>
  );
}

const useStyles = themedStyles(colours => ({
  button: { maxWidth: '100%' },
  filled: {
    minHeight: size.button,
    padding: space.s,
    borderRadius: radius.overlay,
    backgroundColor: colours.filled,
  },
  tinted: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.tintBorder,
    backgroundColor: colours.tint,
  },
  link: { paddingVertical: space.xs },
  disabled: { backgroundColor: colours.border, borderColor: colours.border },
  icon: { width: size.action, height: size.action, alignItems: 'center' },
}));
