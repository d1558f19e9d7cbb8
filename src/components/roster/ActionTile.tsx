import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/tokens';
import { Icon, type IconShape } from '../icons/Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  icon: IconShape;
  label: string;
  onPress(): void;
}

/** One of a few buttons that share a Row equally. */
export function ActionTile({ icon, label, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="mint" />
      <Text variant="small" align="center" capped>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
});
