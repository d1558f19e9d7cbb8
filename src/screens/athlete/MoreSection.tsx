import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { usePermissions } from '../../state/usePermissions';

const ROWS = [
  {
    to: 'AthleteSchedule',
    needs: 'viewAthlete',
    icon: CalendarDays,
    title: 'roster.athlete.schedule',
  },
  { to: 'SweatTest', needs: 'enterSweatTest', icon: Droplets, title: 'routine.sweat.title' },
  { to: 'Export', needs: 'viewAthlete', icon: FileSpreadsheet, title: 'roster.athlete.export' },
  { to: 'EditProfile', needs: 'editProfile', icon: UserPen, title: 'roster.athlete.editProfile' },
  { to: 'Routine', needs: 'editProfile', icon: AlarmClock, title: 'roster.athlete.routine' },
  { to: 'Child', needs: 'actAsGuardian', icon: ShieldCheck, title: 'roster.athlete.guardian' },
] as const;

export function MoreSection({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions({ athleteId });
  return (
    <RowGroup label={t('roster.athlete.more')}>
      {ROWS.filter(({ needs }) => can(needs)).map(({ to, icon, title }) => (
        <SettingsRow
          key={to}
          icon={icon}
          color="soft"
          title={t(title)}
          onPress={() => navigation.navigate(to, { athleteId })}
        />
      ))}
    </RowGroup>
  );
}
