import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { DaySwitcher } from '../../components/today/DaySwitcher';
import type { TabProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';
import { OwnDay } from './OwnDay';
import { useShownDate } from './useShownDate';

export function TodayScreen({ navigation, route }: TabProps<'Today'>) {
  const athleteId = useUser().id;
  const { today, date, showDate } = useShownDate(athleteId, route.params);
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && showDate(today)),
    [navigation, showDate, today],
  );

  return (
    <Screen
      scrollRef={scroll}
      refreshControl={<PullToRefresh />}
      header={<DaySwitcher large date={date} today={today} onChange={showDate} />}
    >
      <SyncNotices />
      <OwnDay athleteId={athleteId} date={date} onShowDate={showDate} />
    </Screen>
  );
}
