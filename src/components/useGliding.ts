import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { afterFrame } from '../services/afterFrame';

/** A shared value that starts at `value` with no animation, and glides to each new one. */
export function useGliding(value: number, duration: number) {
  const shown = useSharedValue(value);
  const goal = useRef(value);
  useEffect(() => {
    if (goal.current === value) return;
    // Its first step moves nothing, and would only hold up the frame with the new figures.
    return afterFrame(() => {
      goal.current = value;
      shown.set(withTiming(value, { duration }));
    });
  }, [shown, value, duration]);
  return shown;
}
