import type { ShelvedBeverage } from '@topoff/core/food/beverageShelves';
import { intakeOf } from '@topoff/core/progress/intake';
import { overDrinking } from '@topoff/core/progress/overDrinking';
import { GLASS_ML } from '@topoff/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { WaterSummary } from '../../components/drinks/WaterSummary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { StackHeader } from '../../components/StackHeader';
import { useSheet } from '../../components/useSheet';
import { formatVolume } from '../../i18n/formatAmounts';
import { formatDay } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useAthlete, useToday } from '../../state/useAthlete';
import { useUnits } from '../../state/usePreferences';
import { SyncNotices } from '../sync/SyncNotices';
import { LoadedDay, type ShownDay } from '../today/LoadedDay';
import { BeveragePicker } from './BeveragePicker';
import { BottlesRow } from './BottlesRow';
import { DrinkSheet } from './DrinkSheet';
import { LoggedDrinksSection } from './LoggedDrinksSection';
import { OverDrinkingBanner } from './OverDrinkingBanner';
import { useLogDrink } from './useLogDrink';

function Drinks({ athlete, day, now, onLogged }: ShownDay & { onLogged(): void }) {
  const { t } = useTranslation();
  const units = useUnits();
  const logDrink = useLogDrink(athlete.userId, day.date);
  const [view, setView] = useState<'add' | 'logged'>('add');
  const [query, setQuery] = useState('');
  const sheet = useSheet<ShelvedBeverage>();
  const chosen = sheet.subject;
  const drunkMl = intakeOf(day).waterMl ?? 0;

  return (
    <>
      {/* A search needs this room for its results, above the keyboard. */}
      {query === '' && (
        <>
          <Card>
            <WaterSummary
              large
              targets={day.plan}
              drunkMl={drunkMl}
              detail={t('drinks.volumes', {
                drunk: formatVolume(drunkMl, units),
                goal: formatVolume(day.plan.waterGlasses * GLASS_ML, units),
              })}
            />
            <OverDrinkingBanner excess={overDrinking(day, now, now.utcOffsetMin)} />
          </Card>
          <Segments<typeof view>
            label={t('drinks.views.label')}
            options={[
              { value: 'add', label: t('drinks.views.add') },
              { value: 'logged', label: t('drinks.views.logged', { count: day.drinkLogs.length }) },
            ]}
            value={view}
            onChange={setView}
          />
        </>
      )}
      {view === 'add' ? (
        <BeveragePicker athlete={athlete} query={query} onQuery={setQuery} onChoose={sheet.open} />
      ) : (
        <>
          <LoggedDrinksSection athlete={athlete} day={day} />
          <RowGroup>
            <BottlesRow athleteId={athlete.userId} />
          </RowGroup>
        </>
      )}
      {chosen && (
        <DrinkSheet
          key={sheet.key}
          {...sheet.props}
          {...chosen}
          bottlesMl={athlete.bottlesMl}
          targets={day.plan}
          otherMl={drunkMl}
          saveLabel={t('drinks.add')}
          onSave={volumeMl => logDrink(chosen.beverage, volumeMl)}
          onDone={onLogged}
        />
      )}
    </>
  );
}

export function LogDrinkScreen({ navigation, route }: ScreenProps<'LogDrink'>) {
  const { t } = useTranslation();
  const { athleteId, date } = route.params;
  const own = useUser().id === athleteId;
  const name = useAthlete(athleteId).data?.displayName;
  const when = formatDay(date, useToday(athleteId));
  const subtitle = own || !name ? when : `${name} · ${when}`;
  return (
    <Screen
      header={
        <StackHeader title={t('drinks.title')} subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      <SyncNotices />
      <LoadedDay athleteId={athleteId} date={date}>
        {shown => <Drinks {...shown} onLogged={navigation.goBack} />}
      </LoadedDay>
    </Screen>
  );
}
