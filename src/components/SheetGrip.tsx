import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radius, space } from '../theme/tokens';

const PULL = 48;

/** The top of a sheet, with its handle. */
export function SheetGrip({ onPullDown, children }: { onPullDown(): void; children: ReactNode }) {
  const pull = usePanGesture({
    runOnJS: true,
    activeOffsetY: PULL,
    onActivate: () => onPullDown(),
  });
  return (
    <GestureDetector gesture={pull}>
      <View>
        <View style={styles.handle} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
});
