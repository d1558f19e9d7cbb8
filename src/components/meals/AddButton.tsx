import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, tint } from '../../theme/tokens';
import { Icon } from '../icons/Icon';
import { Tappable } from '../Tappable';
import { DOUBLE_TAP_MS, useGuardedPress } from '../useGuardedPress';

export function AddButton({ name, onPress }: { name: string; onPress(): unknown }) {
  const { t } = useTranslation();
  const press = useGuardedPress(onPress, { restMs: DOUBLE_TAP_MS });
  return (
    <Tappable aria-label={t('meals.search.add', { name })} onPress={press} style={styles.button}>
      <Icon icon={Plus} color="mint" bold />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tint('mint', 0.14),
  },
});
