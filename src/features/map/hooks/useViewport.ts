import { useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../../../theme';
import { bounded, MAX_ZOOM, zoomedAbout, type Point, type Size, type Viewport } from '../viewport';

/** Two double taps reach the limit, and a third shows the whole map again. */
const DOUBLE_TAP_FACTOR = 3;
const TAP_SLOP = 24;

/** Pinch, pan and double tap over a map of this size at 1×. `zoom` is where the last of them ends. */
export function useViewport(map: Size, frame: Size) {
  const view = useSharedValue<Viewport>({ zoom: 1, x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);

  function glide(wanted: number, focus: Point) {
    'worklet';
    const next = bounded(zoomedAbout(view.get(), wanted, focus, frame), map, frame);
    view.set(withTiming({ ...next }, { duration: MOTION_MS }));
    scheduleOnRN(setZoom, next.zoom);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const next = zoomedAbout(view.get(), view.get().zoom * scaleChange, { x: focalX, y: focalY }, frame);
      view.set(bounded(next, map, frame));
    },
    onDeactivate: () => scheduleOnRN(setZoom, view.get().zoom),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const now = view.get();
      view.set(bounded({ ...now, x: now.x + changeX, y: now.y + changeY }, map, frame));
    },
    // A pan stops a glide short of its zoom.
    onDeactivate: () => scheduleOnRN(setZoom, view.get().zoom),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: tap => glide(view.get().zoom < MAX_ZOOM ? view.get().zoom * DOUBLE_TAP_FACTOR : 1, tap),
  });

  return {
    view,
    zoom,
    // Side by side with the others, the tap would take two quick pinches for its own.
    gesture: useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap),
    zoomBy: (factor: number) => glide(zoom * factor, { x: frame.width / 2, y: frame.height / 2 }),
  };
}
