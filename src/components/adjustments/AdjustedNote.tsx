import type { Athlete } from '@topoff/core/schemas/profile';
import { Text } from '../Text';
import { adjustedByText } from './wording';

/** Under a day's targets. The days before an adjustment kept theirs, and say nothing. */
export function AdjustedNote({ adjustedBy, date }: Pick<Athlete, 'adjustedBy'> & { date: string }) {
  if (!adjustedBy || date < adjustedBy.on) return null;
  return (
    <Text variant="small" color="secondary" align="center">
      {adjustedByText(adjustedBy)}
    </Text>
  );
}
