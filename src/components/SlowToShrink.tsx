import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLasting } from './useLasting';
import { DOUBLE_TAP_MS } from './useSinglePress';

/** Keeps its height for a moment once `shrunk`, or a double tap would land on what lies below. */
export function SlowToShrink({ shrunk, children }: { shrunk: boolean; children: ReactNode }) {
  const [minHeight, setMinHeight] = useState(0);
  const over = useLasting(shrunk, DOUBLE_TAP_MS);
  return (
    <View
      style={shrunk && !over && { minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
