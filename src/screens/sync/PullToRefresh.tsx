import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSinglePress } from '../../components/useSinglePress';
import { useToast } from '../../components/useToast';
import { useRefresh } from '../../state/useSyncStatus';
import { colors } from '../../theme/tokens';

/** On Android and in a browser, the list clones its control to sit inside it, and styles it. */
interface Props extends Pick<RefreshControlProps, 'children' | 'style'> {
  onRefreshed?(): void;
}

const SPINNER_COLORS = [colors.mint];

/** The `refreshControl` of a screen or a list that shows what other people change. */
export function PullToRefresh({ onRefreshed, ...fromList }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const refresh = useRefresh();
  const { press: pull, running } = useSinglePress(async () => {
    const outcome = await refresh();
    if (outcome === 'current') onRefreshed?.();
    else toast.error(t(`sync.notRefreshed.${outcome}`));
  });
  return (
    <RefreshControl
      {...fromList}
      refreshing={running}
      onRefresh={pull}
      tintColor={colors.mint}
      colors={SPINNER_COLORS}
      progressBackgroundColor={colors.raised}
    />
  );
}
