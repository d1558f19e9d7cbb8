import { StyleSheet } from 'react-native';
import { errorText } from '../../i18n/errorText';
import { radius, space, tint } from '../../theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useToast } from '../useToast';

interface Props {
  label: string;
  'aria-label': string;
  onPress(): Promise<void>;
}

/** Every tap counts: two quick ones are two glasses. */
export function QuickAddButton({ label, onPress, ...rest }: Props) {
  const toast = useToast();
  const press = () => onPress().catch(error => toast.error(errorText(error)));
  return (
    <Tappable onPress={press} style={styles.button} {...rest}>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: tint('water', 0.5),
    backgroundColor: tint('water', 0.22),
  },
});
