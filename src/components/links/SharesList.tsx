import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { PointList } from './PointList';

/** What a link lets the adult see and do. */
export function SharesList({ title, shares }: { title: string; shares: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <PointList title={title} points={shares} icon={Check} color="mint" />
      <Text variant="caption" color="secondary">
        {t('links.shares.reversible')}
      </Text>
    </Stack>
  );
}
