import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useWording } from '../../../components/common';
import { Badge, IconButton, Row } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { useViewport } from '../hooks/useViewport';
import { bounded, fit, MAX_ZOOM, type Size } from '../viewport';

const BUTTONS = [
  { label: 'map.zoomOut', glyph: faMinus, factor: 1 / 2, limit: 1 },
  { label: 'map.zoomIn', glyph: faPlus, factor: 2, limit: MAX_ZOOM },
] as const;

export function MapViewer({ uri, aspect }: { uri: string; aspect: number }) {
  const { t } = useWording();
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const map = fit(frame, aspect);
  const { view, zoom, gesture, zoomBy } = useViewport(map, frame);

  // iOS decodes an image at the size of its layout, so it is laid out at the full zoom and scaled down.
  const full = { width: map.width * MAX_ZOOM, height: map.height * MAX_ZOOM };
  const placed = useAnimatedStyle(() => {
    const now = bounded(view.get(), map, frame);
    return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.zoom / MAX_ZOOM }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
          <Animated.View style={[styles.sheet, placed]}>
            {/* With any other resizeMethod, Android downsamples it. */}
            <Image
              accessible
              aria-label={t('map.picture')}
              source={{ uri }}
              resizeMethod="none"
              style={full}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row spread wrap style={styles.tools}>
        <Badge tone="good" glyph={faCircleCheck} label={t('map.cached')} />
        <Row>
          {BUTTONS.map(({ label, glyph, factor, limit }) => (
            <IconButton
              key={label}
              label={t(label)}
              glyph={glyph}
              ink={zoom === limit ? 'quiet' : 'accent'}
              disabled={zoom === limit}
              style={[styles.button, zoom === limit && styles.spent]}
              onPress={() => zoomBy(factor)}
            />
          ))}
        </Row>
      </Row>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sheet: { position: 'absolute' },
  tools: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  button: { borderRadius: radius.card, backgroundColor: colours.tint },
  spent: { backgroundColor: colours.page },
}));
