import { NavigationContainerRefContext } from '@react-navigation/native';
import { Activity, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * For a FlashList that other screens open over. A navigator may take a covered screen out of the
 * layout, where the list would find that its rows have no height, and mount every one of them.
 */
export function AsleepWhenCovered({ children }: { children: ReactNode }) {
  const navigator = useContext(NavigationContainerRefContext);
  const box = useRef<View>(null);
  const [asleep, setAsleep] = useState(false);

  useEffect(
    () =>
      navigator?.addListener('state', () =>
        setAsleep(box.current?.getBoundingClientRect().width === 0),
      ),
    [navigator],
  );

  return (
    <View
      ref={box}
      onLayout={({ nativeEvent }) => setAsleep(nativeEvent.layout.width === 0)}
      style={styles.fill}
    >
      <Activity mode={asleep ? 'hidden' : 'visible'}>{children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
