import type { Helping } from '@topoff/core/schemas/logs';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAmountText } from './useAmountText';

/** A meal and its sides, each with how much of what. */
export function HelpingLines({
  helpings,
  plate,
}: {
  helpings: readonly Helping[];
  plate: boolean;
}) {
  const amountText = useAmountText(plate);
  return (
    <Stack gap="sm">
      {helpings.map((helping, index) => (
        <Stack key={index} gap="none" accessible>
          <Text variant="strong">{helping.serving.name}</Text>
          <Text variant="caption" color="soft">
            {amountText(helping)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
