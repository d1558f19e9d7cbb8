import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { drinkRow } from '../../components/drinks/drinkRow';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useUnits } from '../../state/usePreferences';
import { WaterSection } from '../drinks/WaterSection';
import { LeadSection } from './LeadSection';
import { LoadedDay } from './LoadedDay';
import { TargetsSection } from './TargetsSection';
import { TimelineSection } from './TimelineSection';

/** An athlete's day as a linked adult follows it: always in numbers, with nothing to log. */
export function ReadOnlyDay({ athleteId, date }: { athleteId: string; date: string }) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <LoadedDay athleteId={athleteId} date={date}>
      {shown => (
        <>
          <LeadSection {...shown} readOnly />
          <WaterSection {...shown} readOnly />
          <TargetsSection {...shown} readOnly />
          <BelowTheFold>
            <TimelineSection {...shown} readOnly />
            {shown.day.drinkLogs.length > 0 && (
              <RowGroup label={t('drinks.views.label')}>
                {shown.day.drinkLogs.map(log => (
                  <SettingsRow key={log.id} {...drinkRow(log, units, shown.now.utcOffsetMin)} />
                ))}
              </RowGroup>
            )}
          </BelowTheFold>
        </>
      )}
    </LoadedDay>
  );
}
