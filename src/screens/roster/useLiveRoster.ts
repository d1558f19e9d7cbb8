import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { getRoster } from '@topoff/core/api/roster';
import { MS_PER_MINUTE } from '@topoff/core/dates';
import { useCallback, useEffect, useRef } from 'react';
import { useApiQuery } from '../../state/useApi';

/**
 * Reasons change with the clock, which no event tells of, so this reads the roster again each
 * minute while it shows. `refetchInterval` won't do: every live row would start its wait anew.
 * A parent's cards come from the journals, so for them a read is no request unless those changed.
 */
export function useLiveRoster() {
  const navigation = useNavigation();
  const { data, error, refetch } = useApiQuery(getRoster);
  const due = useRef(false);

  const catchUp = useCallback(() => {
    if (due.current && navigation.isFocused()) {
      due.current = false;
      void refetch();
    }
  }, [navigation, refetch]);

  useFocusEffect(catchUp);
  useEffect(() => {
    const timer = setInterval(() => {
      due.current = true;
      catchUp();
    }, MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [catchUp]);

  return { data, error, refetch };
}
