import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { floating, radius, space, themedStyles } from '../../theme';
import { Button, Text, type Action } from '../ui';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  confirm: Action & { disabled?: boolean };
  /** Also what the scrim and the back button do. Without it, the only way on is to confirm. */
  dismiss?: Action;
  children: ReactNode;
}

export function Dialog({ title, confirm, dismiss, children }: Props) {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={() => dismiss?.onPress()} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <Text type="heading" role="heading">
            {title}
          </Text>
          {children}
          <View style={!dismiss && styles.loneButton}>
            <Button {...confirm} />
            {dismiss && <Button look="link" {...dismiss} />}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colours => ({
  overlay: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.l },
  dialog: {
    ...floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: space.xl,
    borderRadius: radius.overlay,
    backgroundColor: colours.card,
  },
  loneButton: { paddingBottom: space.m },
  body: { gap: space.m, padding: space.l, paddingBottom: space.s },
}));
