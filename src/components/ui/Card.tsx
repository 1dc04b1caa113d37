import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...props }: Props) {
  return (
    <View style={[useStyles().card, style]} {...props}>
      {title !== undefined && (
        <Text type="caption" ink="label" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
