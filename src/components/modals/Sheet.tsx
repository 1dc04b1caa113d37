import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, radius, size, space, themedStyles, type Colours } from '../../theme';
import { useWording } from '../common/useWording';
import { IconButton, Row, Stack, Text } from '../ui';
import { Overlay } from './Overlay';
import { useSlide } from './useSlide';

export interface SheetHandle {
  /** Slides the sheet out, as its cross does. */
  close(): void;
}

interface Props {
  ref?: Ref<SheetHandle>;
  title: string;
  subtitle?: string;
  subtitleInk?: keyof Colours;
  /** Takes the screen's height, and leaves the scrolling and the margins to its children. */
  tall?: boolean;
  /** Called once the sheet has slid out. Unmount it then. */
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  ref,
  title,
  subtitle,
  subtitleInk = 'quiet',
  tall,
  onClose,
  footer,
  children,
}: Props) {
  const { t } = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { presence, leaving, leave } = useSlide(onClose);
  useImperativeHandle(ref, () => ({ close: leave }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: `${100 * (1 - presence.get())}%` }] }));
  const paddingBottom = insets.bottom + (tall && !footer ? 0 : space.m);

  return (
    <Overlay
      title={title}
      presence={presence}
      onClose={leave}
      style={[styles.overlay, { paddingTop: insets.top + space.s }]}
    >
      <Animated.View style={[styles.sheet, tall && styles.tall, { paddingBottom }, sliding]}>
        <View style={styles.grabber} />
        <Row style={styles.header}>
          <Stack fill>
            <Text type="heading" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text type="caption" ink={subtitleInk}>
                {subtitle}
              </Text>
            )}
          </Stack>
          <IconButton label={t('common.close')} glyph={faXmark} ink="text" onPress={leave} />
        </Row>
        {tall ? (
          <Stack fill>{children}</Stack>
        ) : (
          <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      {/* A sheet on its way out takes no second choice. */}
      {leaving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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
  tall: { flex: 1, marginTop: size.bar },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.pill,
    backgroundColor: colours.border,
  },
  header: { paddingLeft: space.m, paddingRight: space.xs, paddingBottom: space.s },
  body: { gap: space.s + space.xs, paddingHorizontal: space.m },
  footer: { gap: space.s, paddingHorizontal: space.m, paddingTop: space.s },
}));
