import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme/tokens';
import { Icon } from './icons/Icon';

/** Only the picture: the row around it says whether it is checked. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} color="onMint" size={16} bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: colors.mint, backgroundColor: colors.mint },
});
