import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, motion } from '../theme/tokens';

interface Props {
  shown: boolean;
  label: string;
  /** Android's Back, or Escape on a keyboard. */
  onBack(): void;
  onHidden(): void;
  children: ReactNode;
}

/** Slides its children up over a scrim. */
export function SheetModal({ shown, label, onBack, onHidden, children }: Props) {
  // The library takes 0 to mean its own default.
  const duration = useReducedMotion() ? 1 : motion.sheet;
  // Its own slides keep the size that the window had at launch, even after a tablet is turned.
  const { width, height } = useWindowDimensions();
  const slides = useMemo(() => {
    const [away, home] = [{ translateY: height }, { translateY: 0 }];
    return { animationIn: { from: away, to: home }, animationOut: { from: home, to: away } };
  }, [height]);

  return (
    <Modal
      {...slides}
      isVisible={shown}
      aria-label={label}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onBack}
      onModalHide={onHidden}
      customBackdrop={<View testID="scrim" style={styles.scrim} />}
      backdropOpacity={0.55}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      style={styles.modal}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
