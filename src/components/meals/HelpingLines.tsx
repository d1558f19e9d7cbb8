import type { Helping } from '@topoff/core/schemas/logs';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { amountText } from './wording';

/** A meal and its sides, each with how much of what. */
export function HelpingLines({ helpings }: { helpings: readonly Helping[] }) {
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
