import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme/tokens';

/** A shared value that starts at `level`, and glides to each new one. */
export function useFilling(level: number) {
  const shown = useSharedValue(level);
  const goal = useRef(level);
  useEffect(() => {
    if (goal.current !== level) shown.set(withTiming(level, { duration: motion.ring }));
    goal.current = level;
  }, [shown, level]);
  return shown;
}
