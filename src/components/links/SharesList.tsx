import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { PointList } from './PointList';

interface Props {
  title: string;
  shares: readonly string[];
  /** Small print. Left out, it says that the link can be undone. */
  note?: string;
}

/** What a link lets the adult see and do. */
export function SharesList({ title, shares, note }: Props) {
  const { t } = useTranslation();
  return (
    <Stack>
      <PointList title={title} points={shares} icon={Check} color="mint" />
      <Text variant="caption" color="secondary">
        {note ?? t('links.shares.reversible')}
      </Text>
    </Stack>
  );
}
