import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUiAdapters } from './UiAdaptersProvider';

const CARD_AND_ROWS = [140, 64, 64, 64];

/** Give the heights of the blocks that will appear, so that nothing jumps when they do. */
export function Loading({ heights = CARD_AND_ROWS }: { heights?: readonly number[] }) {
  const { t } = useTranslation();
  const { Skeleton } = useUiAdapters();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      <Skeleton heights={heights} />
    </View>
  );
}
