import { getRoster } from '@topoff/core/api/roster';
import type { RosterRow } from '@topoff/core/schemas/roster';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { TEXT_ABOUT } from '../../components/messages/readyTexts';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { ComposeForm } from './ComposeForm';

const soleId = (rows: readonly RosterRow[]) =>
  rows.length === 1 ? rows.map(row => row.athleteId) : [];

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const { t } = useTranslation();
  const { athleteIds, teamId, topic } = route.params ?? {};
  const sender = useUser().role === 'parent' ? 'parent' : 'staff';
  const roster = useApiQuery(getRoster);
  // A child without a phone has no inbox, but what staff write reaches the parents.
  const items = roster.data?.items.filter(
    row => !row.locked && (sender === 'staff' || !row.managed),
  );
  const header = <StackHeader title={t(`messages.${sender}.write`)} onBack={navigation.goBack} />;

  if (roster.data && items?.length) {
    return (
      <ComposeForm
        header={header}
        roster={{ ...roster.data, items }}
        to={teamId ? { teamId } : { athleteIds: athleteIds ?? soleId(items) }}
        text={topic && TEXT_ABOUT[topic]}
      />
    );
  }
  return (
    <Screen header={header}>
      <Loaded from={roster}>
        {() => (
          <EmptyState
            icon={Users}
            title={t('messages.compose.nobody')}
            message={t(`messages.${sender}.nobody`)}
            action={{
              label: t('messages.compose.link'),
              onPress: () => navigation.navigate('Links'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
