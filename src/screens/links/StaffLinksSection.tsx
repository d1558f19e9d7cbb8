import type { FlashListRef } from '@shopify/flash-list';
import type { Access, LinkView } from '@topoff/core/schemas/link';
import { matcherFor } from '@topoff/core/search/words';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsleepWhenCovered } from '../../components/AsleepWhenCovered';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { PersonRow } from '../../components/links/PersonRow';
import { athleteOf, teamNames } from '../../components/links/wording';
import { RecyclingList } from '../../components/RecyclingList';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { space } from '../../theme/tokens';
import { PullToRefresh } from '../sync/PullToRefresh';
import { MyCodeSection } from './MyCodeSection';
import { RequestsSection } from './RequestsSection';
import type { LinkOpeners } from './useLinkSheets';

interface Props extends LinkOpeners {
  access: Access;
}

const SEARCH_FROM = 8;

export function StaffLinksSection({ access: { items, requests }, openLink, openRequest }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<LinkView>>(null);
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const matches = matcherFor(query);
  const shown = items.filter(link => matches(`${link.athleteName} ${teamNames(link.teams)}`));
  const empty = searching ? 'noMatch' : 'none';

  function search(typed: string) {
    setQuery(typed);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {(searching || items.length >= SEARCH_FROM) && (
        <SearchField label={t('links.athletes.search')} value={query} onChange={search} />
      )}
      <AsleepWhenCovered>
        <RecyclingList
          ref={list}
          data={shown}
          keyExtractor={link => link.id}
          refreshControl={<PullToRefresh />}
          ListHeaderComponent={
            searching ? null : (
              <Stack style={styles.line}>
                <MyCodeSection />
                <RequestsSection requests={requests} onOpen={openRequest} />
                {items.length > 0 && (
                  <SectionLabel>{t('links.athletes.label', { count: items.length })}</SectionLabel>
                )}
              </Stack>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={searching ? SearchX : Users}
              title={t(`links.athletes.${empty}.title`)}
              message={t(`links.athletes.${empty}.message`)}
            />
          }
          renderItem={({ item: link }) => (
            <View style={styles.line}>
              <PersonRow {...athleteOf(link)} onPress={() => openLink({ link })} />
            </View>
          )}
        />
      </AsleepWhenCovered>
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: space.sm } });
