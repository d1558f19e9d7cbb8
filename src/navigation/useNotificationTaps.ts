import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { NotificationTarget } from '../services/adapters/notifications';
import { useAdapters } from '../state/DataProvider';

/** Opens what a notification is about. The tap that launched the app waits until there are screens. */
export function useNotificationTaps() {
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const [ready, setReady] = useState(false);

  const open = useEffectEvent((target: NotificationTarget) => {
    if (target.screen === 'inbox') {
      navigation.navigate(
        'Tabs',
        { screen: 'GoalsAndMessages', params: { segment: 'messages' } },
        { pop: true },
      );
    } else if (target.screen === 'meal') {
      const { athleteId, date, slotKey } = target;
      navigation.navigate('MealDetail', { athleteId, date, slotKey });
    } else {
      navigation.navigate('LogDrink', { athleteId: target.athleteId, date: target.date });
    }
  });

  useEffect(() => {
    setReady(container?.isReady() ?? false);
    return container?.addListener('ready', () => setReady(true));
  }, [container]);

  useEffect(
    () => (ready ? notifications.onTap(target => open(target)) : undefined),
    [notifications, ready],
  );
}
