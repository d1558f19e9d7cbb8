import { getTeamWeek } from '@topoff/core/api/reports';
import { shiftDate } from '@topoff/core/dates';
import { WEEK_MEASURES, type WeekMeasure } from '@topoff/core/schemas/report';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { WeekGrid } from '../../components/reports/WeekGrid';
import { WeekPager } from '../../components/reports/WeekPager';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/params';
import { useApiQuery } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TeamHeader } from '../teams/TeamHeader';

export function TeamWeekScreen({ navigation, route }: ScreenProps<'TeamWeek'>) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const today = useToday();
  const [measure, setMeasure] = useState<WeekMeasure>('kcal');
  // The first days of the weeks paged back to. The server picks the latest, by the athletes' clocks.
  const [trail, setTrail] = useState<string[]>([]);
  const asked = trail.at(-1);
  const week = useApiQuery(getTeamWeek, { params: { id: teamId }, query: { from: asked } });
  const from = asked ?? week.data?.dates[0] ?? shiftDate(today, -6);
  const openDay = useCallback(
    (athleteId: string, date: string) => navigation.navigate('AthleteView', { athleteId, date }),
    [navigation],
  );

  return (
    <Screen
      scroll={false}
      gap="sm"
      header={<TeamHeader teamId={teamId} title={t('reports.week.title')} />}
    >
      <OfflineBanner />
      <Segments<WeekMeasure>
        label={t('reports.week.measure')}
        options={WEEK_MEASURES.map(value => ({ value, label: t(`common.nutrients.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <WeekPager
        from={from}
        onPrevious={() => setTrail([...trail, shiftDate(from, -7)])}
        onNext={() => setTrail(trail.slice(0, -1))}
        isLatest={!asked}
      />
      <Loaded from={week} heights={[80, 80, 80]}>
        {data => <WeekGrid week={data} measure={measure} today={today} onOpen={openDay} />}
      </Loaded>
    </Screen>
  );
}
