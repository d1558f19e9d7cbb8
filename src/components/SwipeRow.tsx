import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Icon } from './icons/Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useGuardedPress } from './useGuardedPress';

interface Props extends Omit<ListRowProps, 'trailing'> {
  /** Names the button, such as "Delete Banana". */
  deleteLabel: string;
  onDelete(): unknown;
}

const REVEAL = 88;

function renderBin() {
  return (
    <View style={styles.bin}>
      <Icon icon={Trash} color="onMint" />
    </View>
  );
}

/** A ListRow that a swipe to the left deletes, as does its button. */
export function SwipeRow({ deleteLabel, onDelete, onPress, ...row }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A drag with a mouse ends in a click, which must not count as a tap.
  const swiping = useRef(false);
  const remove = useGuardedPress(onDelete);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REVEAL}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        void remove();
      }}
    >
      <ListRow
        {...row}
        onPress={onPress && (() => !swiping.current && onPress())}
        trailing={
          <IconButton
            icon={Trash}
            color="secondary"
            label={deleteLabel}
            onPress={() => !swiping.current && remove()}
          />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    width: REVEAL - space.sm,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
});
