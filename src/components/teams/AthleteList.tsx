import { matcherFor } from '@topoff/core/search/words';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '../../theme/tokens';
import { AsleepWhenCovered } from '../AsleepWhenCovered';
import { SearchField } from '../forms/SearchField';
import { RecyclingList } from '../RecyclingList';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props<Athlete> extends Pick<ScrollViewProps, 'refreshControl'> {
  athletes: readonly Athlete[];
  /** Scrolls away with the rows, and makes room for them during a search. */
  lead?: ReactNode;
  renderRow(athlete: Athlete): ReactElement;
}

const SEARCH_FROM = 10;

/** A team's athletes, however many, with a search once they no longer fit a screen. */
export function AthleteList<Athlete extends { id: string; displayName: string }>({
  athletes,
  lead,
  renderRow,
  refreshControl,
}: Props<Athlete>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = matcherFor(query);
    return athletes.filter(({ displayName }) => matches(displayName));
  }, [athletes, query]);

  const header = (
    <Stack style={styles.line}>
      {query ? null : lead}
      {query || athletes.length >= SEARCH_FROM ? (
        <SearchField label={t('teams.members.search')} value={query} onChange={setQuery} />
      ) : null}
      {query && found.length === 0 ? <Text color="soft">{t('teams.members.noMatch')}</Text> : null}
    </Stack>
  );
  return (
    <AsleepWhenCovered>
      <RecyclingList
        data={found}
        renderItem={({ item }) => <View style={styles.line}>{renderRow(item)}</View>}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        tabIndex={0}
      />
    </AsleepWhenCovered>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.sm },
  content: { paddingTop: space.xs, paddingBottom: space.lg },
});
