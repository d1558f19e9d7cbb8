import { sumBy } from '@topoff/core/numbers';
import { tint } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

const HUES = ['mint', 'carbs', 'fat', 'water', 'soft'] as const;

function initials(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.pop() ?? '']
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const sum = sumBy([...name], letter => letter.charCodeAt(0));
  const backgroundColor = tint(HUES[sum % HUES.length] ?? 'mint', 0.26);
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text variant="button" capped style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {initials(name)}
      </Text>
    </Stack>
  );
}
