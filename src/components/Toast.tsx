import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, motion, radius, size, space, tint } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './icons/Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useLasting } from './useLasting';
import { DOUBLE_TAP_MS } from './useGuardedPress';

export interface ToastProps {
  message: string;
  failed?: boolean;
  onUndo?(): unknown;
}

export function Toast({ message, failed, onUndo }: ToastProps) {
  const { t } = useTranslation();
  const drop = useSharedValue<number>(space.lg);
  useEffect(() => drop.set(withTiming(0, { duration: motion.toast })), [drop]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  // Undo can come up over the button just tapped, whose second tap it mustn't take.
  const settled = useLasting(true, DOUBLE_TAP_MS);

  // Only Undo takes taps, so a toast never blocks what lies under it.
  return (
    <Animated.View pointerEvents="box-none" style={[styles.place, rise]}>
      <Row style={[styles.toast, !settled && styles.arriving]}>
        <Row
          grow
          accessible
          role={failed ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.words}
        >
          <Icon icon={failed ? CircleAlert : CircleCheck} color={failed ? 'danger' : 'mint'} />
          <Text variant="strong">{message}</Text>
        </Row>
        {onUndo && <Button variant="quiet" label={t('common.undo')} onPress={onUndo} />}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  toast: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.track,
    boxShadow: `0 8px 24px ${tint('scrim', 0.45)}`,
    pointerEvents: 'box-none',
  },
  arriving: { pointerEvents: 'none' },
  words: { minHeight: size.control, paddingVertical: space.sm, pointerEvents: 'none' },
});
