import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  Activity,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * For a FlashList that other screens open over. A navigator may take a covered screen out of the
 * layout, where the list would find that its rows have no height, and mount every one of them.
 */
export function AsleepWhenCovered({ children }: { children: ReactElement }) {
  const navigator = useContext(NavigationContainerRefContext);
  const box = useRef<View>(null);
  const [asleep, setAsleep] = useState(false);

  // A sleeping FlashList throws if its data shrinks, so it gets nothing new until it has woken.
  const [frozen, setFrozen] = useState<ReactElement>();
  const shown = useRef(children);
  useLayoutEffect(() => {
    shown.current = frozen ?? children;
  });
  useEffect(() => {
    if (frozen && !asleep) setFrozen(undefined);
  }, [frozen, asleep]);

  const followLayout = useCallback(() => {
    const covered = box.current?.getBoundingClientRect().width === 0;
    setAsleep(covered);
    if (covered) setFrozen(shown.current);
  }, []);
  useEffect(() => navigator?.addListener('state', followLayout), [navigator, followLayout]);

  return (
    <View ref={box} onLayout={followLayout} style={styles.fill}>
      <Activity mode={asleep ? 'hidden' : 'visible'}>{frozen ?? children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
