import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  /** One for each date. */
  lines: readonly string[];
  /** Whether saving would leave these dates out, rather than be refused. */
  skippable: boolean;
}

const FIRST_LINES = 4;

export function ClashBanner({ lines, skippable }: Props) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const count = lines.length;
  if (count === 0) return null;

  const shown = whole ? lines : lines.slice(0, FIRST_LINES);
  const showAll = {
    label: t('schedule.clashes.showAll', { count }),
    onPress: () => setWhole(true),
  };
  return (
    <Banner
      tone="warning"
      title={t('schedule.clashes.title', { count })}
      message={t(skippable ? 'schedule.clashes.skip' : 'schedule.clashes.move')}
      action={shown.length < count ? showAll : undefined}
    >
      <Stack gap="xs">
        {shown.map(line => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </Stack>
    </Banner>
  );
}
