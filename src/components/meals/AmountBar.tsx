import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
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

export function AmountBar({ label, color, progress, eaten, target }: Props) {
  const { t } = useTranslation();
  const amount = eaten === null ? target : t('meals.targets.progress', { eaten, target });
  return (
    <Stack gap="xs">
      <Row gap="none" justify="space-between" wrap>
        <Text variant="caption" color="soft">
          {label}
        </Text>
        <Text variant="captionStrong">{amount}</Text>
      </Row>
      <ProgressBar thin label={label} valueText={amount} progress={progress} color={color} />
    </Stack>
  );
}
