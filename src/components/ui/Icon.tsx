import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useColours, type Colours } from '../../theme';

export type Glyph = IconDefinition;

interface Props {
  glyph: Glyph;
  ink?: keyof Colours;
  size?: number;
}

/** Decoration only: what it stands beside or inside carries the name. */
export const Icon = memo(({ glyph, ink = 'accent', size = 16 }: Props) => (
  <FontAwesomeIcon icon={glyph} color={useColours()[ink]} size={size} />
));

export function IconTile({ glyph }: { glyph: Glyph }) {
  return (
    <View style={useStyles().tile}>
      <Icon glyph={glyph} size={17} />
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radius.card,
    backgroundColor: colours.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
