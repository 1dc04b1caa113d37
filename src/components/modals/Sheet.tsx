import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, MOTION_MS, radius, space, themedStyles } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { Overlay } from './Overlay';

const RISE = 160;

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: MOTION_MS })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Overlay title={title} onClose={onClose} style={[styles.overlay, { paddingTop: insets.top + space.s }]}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + space.m }, rising]}>
        <View style={styles.grabber} />
        <Row spread style={styles.header}>
          <Text type="heading" role="heading">
            {title}
          </Text>
          <IconButton label={t('common.close')} glyph={faXmark} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(colours => ({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    ...floating,
    flexShrink: 1,
    borderTopLeftRadius: radius.overlay,
    borderTopRightRadius: radius.overlay,
    backgroundColor: colours.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.pill,
    backgroundColor: colours.border,
  },
  header: { paddingLeft: space.m, paddingRight: space.xs },
  body: { gap: space.s + space.xs, paddingHorizontal: space.m },
  footer: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.s },
}));
