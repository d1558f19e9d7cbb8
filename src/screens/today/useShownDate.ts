import { useCallback, useState } from 'react';
import { useToday } from '../../state/useAthlete';

/** The date on show: today, unless the route or the user chose another. Midnight ends any choice. */
export function useShownDate(athleteId: string, params: { date?: string } | undefined) {
  const today = useToday(athleteId);
  const fromRoute = { params, today, date: params?.date ?? today };
  const [choice, setChoice] = useState(fromRoute);
  if (choice.params !== params) setChoice(fromRoute);

  const showDate = useCallback(
    (date: string) => setChoice({ params, today, date }),
    [params, today],
  );
  return { today, date: choice.today === today ? choice.date : today, showDate };
}
