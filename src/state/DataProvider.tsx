import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { Adapters } from '../services/adapters';
import { createSessions, type Sessions } from '../services/sessions';

interface Props {
  adapters: Adapters;
  children: ReactNode;
}

const DataContext = createContext<{ adapters: Adapters; sessions: Sessions } | null>(null);

function useData() {
  const data = useContext(DataContext);
  if (!data) {
    throw new Error('DataProvider is missing.');
  }
  return data;
}

export const useAdapters = () => useData().adapters;
export const useSessions = () => useData().sessions;

export function DataProvider({ adapters, children }: Props) {
  const [data] = useState(() => ({ adapters, sessions: createSessions(adapters) }));

  useEffect(() => {
    const { sessions } = data;
    const follow = (state: AppStateStatus) => sessions.setOnScreen(state !== 'background');
    const subscription = AppState.addEventListener('change', follow);
    follow(AppState.currentState);
    void sessions.start();
    return () => {
      subscription.remove();
      void sessions.stop();
    };
  }, [data]);

  return <DataContext value={data}>{children}</DataContext>;
}
