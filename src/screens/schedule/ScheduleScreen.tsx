import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader';
import { useUser } from '../../state/useAccount';
import { ScheduleView } from './ScheduleView';

export function ScheduleScreen() {
  const { t } = useTranslation();
  return (
    <ScheduleView
      athleteId={useUser().id}
      renderHeader={add => (
        <TabHeader eyebrow={t('schedule.eyebrow')} title={t('schedule.title')} add={add} />
      )}
    />
  );
}
