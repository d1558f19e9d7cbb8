import { oncePer } from '@topoff/core/oncePer';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { NotificationPermission, Notifications } from '../services/adapters/notifications';
import { useAdapters } from './DataProvider';

const answerOf = oncePer((notifications: Notifications) => {
  const store = createStore<{ permission?: NotificationPermission }>(() => ({}));
  function keep(permission: NotificationPermission) {
    store.setState({ permission });
    return permission;
  }
  return {
    store,
    read: () => notifications.permission().then(keep),
    request: () => notifications.requestPermission().then(keep),
  };
});

/** `permission` is undefined until it has been read. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const { store, request } = answerOf(notifications);
  return {
    permission: useStore(store, state => state.permission),
    request,
    openSystemSettings: () => notifications.openSystemSettings(),
  };
}

/** Reads it again whenever the app comes back, perhaps from the system's settings. */
export function useWatchNotificationPermission() {
  const { notifications, crashReporter } = useAdapters();
  useEffect(() => {
    const read = () => answerOf(notifications).read().catch(crashReporter.report);
    void read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, [notifications, crashReporter]);
}
