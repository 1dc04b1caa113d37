import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles, type Colours } from '../../theme';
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

export const cardStyle = (colours: Colours) => ({
  gap: space.s,
  padding: space.m,
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colours.border,
  backgroundColor: colours.card,
});

const useStyles = themedStyles(colours => ({ card: cardStyle(colours) }));
