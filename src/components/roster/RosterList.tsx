import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { RosterRow } from '@topoff/core/schemas/roster';
import type { Group } from '@topoff/core/staff/triage';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { formatAgo } from '../../i18n/formatDates';
import { space } from '../../theme/tokens';
import { AsleepWhenCovered } from '../AsleepWhenCovered';
import { RecyclingList, SPARE_ROWS } from '../RecyclingList';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { AthleteRow } from './AthleteRow';
import { PaceKey } from './PaceKey';
import type { Selection } from './useSelection';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  sections: readonly { group: Group; rows: RosterRow[] }[];
  now: number;
  openId?: string;
  showSport: boolean;
  selection: Selection;
  header: ReactElement;
  empty: ReactElement;
  onOpen(athleteId: string): void;
  onTouch(): void;
}

type Line = Group | RosterRow;

/** Each keystroke draws the rows anew, so few are drawn out of view while the search field shows. */
const DRAW_DISTANCE = { atTop: 60, scrolled: 250 };

const keyOf = (line: Line) => (typeof line === 'string' ? line : line.athleteId);
const typeOf = (line: Line) => (typeof line === 'string' ? 'heading' : 'athlete');

export function RosterList({
  sections,
  now,
  openId,
  showSport,
  selection,
  header,
  empty,
  refreshControl,
  onOpen,
  onTouch,
}: Props) {
  const { t } = useTranslation();
  const { ids, toggle } = selection;
  const [scrolled, setScrolled] = useState(false);
  const firstGroup = sections[0]?.group;

  const renderLine = useCallback(
    ({ item }: ListRenderItemInfo<Line>) => (
      <View style={styles.line}>
        {typeof item === 'string' ? (
          <SectionLabel action={item === firstGroup && item !== 'waiting' && <PaceKey />}>
            {t(`roster.groups.${item}`)}
          </SectionLabel>
        ) : (
          <AthleteRow
            row={item}
            lastLogAgo={item.lastLogAt && formatAgo(item.lastLogAt, now)}
            showSport={showSport}
            checked={ids?.has(item.athleteId)}
            open={item.athleteId === openId}
            onOpen={onOpen}
            onToggle={toggle}
          />
        )}
      </View>
    ),
    [t, firstGroup, now, ids, openId, showSport, onOpen, toggle],
  );

  function noteTouch() {
    onTouch();
    return false;
  }

  return (
    <AsleepWhenCovered>
      <Stack grow onStartShouldSetResponderCapture={noteTouch}>
        <RecyclingList<Line>
          data={sections.flatMap(({ group, rows }) => [group, ...rows])}
          renderItem={renderLine}
          keyExtractor={keyOf}
          getItemType={typeOf}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.line}
          ListEmptyComponent={empty}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          drawDistance={DRAW_DISTANCE[scrolled ? 'scrolled' : 'atTop']}
          maxItemsInRecyclePool={SPARE_ROWS}
          onScroll={({ nativeEvent }) => {
            onTouch();
            setScrolled(nativeEvent.contentOffset.y > 0);
          }}
          contentContainerStyle={styles.content}
        />
      </Stack>
    </AsleepWhenCovered>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.sm },
  content: { paddingBottom: space.lg },
});
