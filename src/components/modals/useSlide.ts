import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../../theme';

const ENTRANCE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
const EXIT = { duration: MOTION_MS };

/** Takes `presence` from 0 to 1 on mounting. `leave` takes it back, and then calls `onGone`. */
export function useSlide(onGone: () => void) {
  const presence = useSharedValue(0);
  const [stage, setStage] = useState<'here' | 'leaving' | 'gone'>('here');
  const reportGone = useEffectEvent(onGone);

  useEffect(() => {
    if (stage === 'here') presence.set(withTiming(1, ENTRANCE));
    else if (stage === 'leaving') presence.set(withTiming(0, EXIT, () => scheduleOnRN(setStage, 'gone')));
    else reportGone();
  }, [stage, presence]);

  return { presence, leaving: stage !== 'here', leave: () => setStage('leaving') };
}
