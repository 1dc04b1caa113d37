import { radius, themedStyles } from '../../theme';
import { Touch, type TouchProps } from './Touch';

/** One of several choices that need more than a chip's single line. */
export function RadioTile({ chosen, style, ...props }: TouchProps & { chosen: boolean }) {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      style={[styles.tile, style, chosen && styles.chosen]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colours => ({
  tile: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
