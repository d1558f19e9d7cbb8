import { daysUpTo, trendsOf, type Measure } from '@topoff/core/progress/trend';
import { isMinor, type Athlete } from '@topoff/core/schemas/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AverageRows } from '../../components/charts/AverageRows';
import { TrendCard } from '../../components/charts/TrendCard';
import { Loaded } from '../../components/Loaded';
import { Segments } from '../../components/Segments';
import { useToday } from '../../state/useAthlete';
import { useHistory } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';

const SHORT_SPAN = 7;
const LONG_SPAN = 28;
const CARD_HEIGHTS = [300, 280];

export function ChartsSection({ athlete, plate = false }: { athlete: Athlete; plate?: boolean }) {
  const { t } = useTranslation();
  const today = useToday(athlete.userId);
  const history = useHistory(athlete.userId, daysUpTo(today, LONG_SPAN));
  const [span, setSpan] = useState(SHORT_SPAN);
  const [charted, setCharted] = useState<Measure>('kcal');
  const voice = { units: useUnits(), plate, atLeast: isMinor(athlete.birthDate, today) };
  const spans = [SHORT_SPAN, LONG_SPAN].map(count => ({
    value: count,
    label: t('charts.days', { count }),
  }));

  return (
    <>
      <Segments<number> label={t('charts.span')} options={spans} value={span} onChange={setSpan} />
      <Loaded from={history} heights={CARD_HEIGHTS}>
        {days => {
          const trends = trendsOf(days.slice(-span), today);
          const trend = trends.find(({ measure }) => measure === charted);
          return (
            <>
              {trend && <TrendCard trend={trend} today={today} voice={voice} />}
              <AverageRows trends={trends} voice={voice} charted={charted} onChart={setCharted} />
            </>
          );
        }}
      </Loaded>
    </>
  );
}
