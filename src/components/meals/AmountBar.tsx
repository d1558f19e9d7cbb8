import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  label: string;
  color: ColorName;
  progress: number;
  /** Null while nothing is logged, which leaves the target alone. */
  eaten: string | null;
  target: string;
}

/** Two fit across a wrapping Row. */
export function AmountBar({ label, color, progress, eaten, target }: Props) {
  const { t } = useTranslation();
  const amount = eaten === null ? target : t('meals.targets.progress', { eaten, target });
  return (
    <Stack gap="xs" style={styles.half}>
      <Stack gap="none">
        <Text variant="caption" color="soft">
          {label}
        </Text>
        <Text variant="strong">{amount}</Text>
      </Stack>
      <ProgressBar thin label={label} valueText={amount} progress={progress} color={color} />
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { width: '47%' } });
