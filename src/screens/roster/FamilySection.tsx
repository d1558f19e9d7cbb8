import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { RosterRow } from '@topoff/core/schemas/roster';
import Backpack from 'lucide-react-native/icons/backpack';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { WaitingRow } from '../../components/roster/WaitingRow';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { ChildSection } from './ChildSection';

interface Props {
  /** The children whose journals are on this phone, so that their cards work offline. */
  athletes: readonly Athlete[];
  rows: readonly RosterRow[];
  openId: string | undefined;
  onOpen(athleteId: string): void;
}

export function FamilySection({ athletes, rows, openId, onOpen }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = rows.filter(
    row => !row.attention && !athletes.some(({ userId }) => userId === row.athleteId),
  );
  return (
    <>
      {athletes.map(athlete => (
        <ChildSection
          key={athlete.userId}
          athlete={athlete}
          lastSyncedLogAt={rows.find(row => row.athleteId === athlete.userId)?.lastLogAt}
          highlighted={athlete.userId === openId}
          onOpen={() => onOpen(athlete.userId)}
        />
      ))}
      {waiting.map(row => (
        <WaitingRow key={row.athleteId} row={row} />
      ))}
      <RowGroup>
        <SettingsRow
          icon={Backpack}
          color="carbs"
          title={t('roster.family.pack')}
          onPress={() => navigation.navigate('Packing')}
        />
        <SettingsRow
          icon={ShoppingBasket}
          color="fat"
          title={t('roster.family.shopping')}
          onPress={() => navigation.navigate('Shopping')}
        />
        <SettingsRow
          icon={UserPlus}
          title={t('roster.family.addChild')}
          onPress={() => navigation.navigate('AddChild')}
        />
      </RowGroup>
    </>
  );
}
