import { deletionEffectsFor } from '@topoff/core/privacy';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { PasswordSheet } from '../../components/account/PasswordSheet';
import { PointsCard } from '../../components/account/PointsCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PersonRow } from '../../components/links/PersonRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSheet } from '../../components/useSheet';
import { errorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/params';
import { hasCode } from '../../services/api/failures';
import { useUser } from '../../state/useAccount';
import { useHeldAthletes } from '../../state/useAthlete';
import { useSessionActions } from '../../state/useSession';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { deleteAccount } = useSessionActions();
  const managed = useHeldAthletes().filter(athlete => athlete.managed);
  const scroll = useRef<ScrollView>(null);
  const question = useSheet();
  const [obstacle, setObstacle] = useState<string>();

  async function confirm(password: string) {
    try {
      await deleteAccount(password);
    } catch (error) {
      if (!hasCode(error, 'last_parent')) throw error;
      setObstacle(errorText(error));
      scroll.current?.scrollTo({ y: 0 });
    }
  }

  function openChild(athleteId: string) {
    setObstacle(undefined);
    navigation.navigate('Child', { athleteId });
  }

  return (
    <Screen
      scrollRef={scroll}
      header={<StackHeader title={t('account.delete.action')} onBack={navigation.goBack} />}
      footer={<Button variant="danger" label={t('account.delete.start')} onPress={question.open} />}
    >
      <OfflineBanner />
      {obstacle !== undefined && (
        <>
          <Banner tone="danger" title={t('account.delete.lastParent')} message={obstacle} />
          {managed.map(({ userId, displayName }) => (
            <PersonRow
              key={userId}
              name={displayName}
              subtitle={t('account.delete.childHint')}
              onPress={() => openChild(userId)}
            />
          ))}
        </>
      )}
      <PointsCard title={t('account.delete.effects')} points={deletionEffectsFor(role)} />
      <RowGroup label={t('account.delete.first')}>
        <ExportRow />
      </RowGroup>
      <PasswordSheet
        {...question.props}
        title={t('account.delete.title')}
        message={t('account.delete.message')}
        confirmLabel={t('account.delete.confirm')}
        onConfirm={confirm}
      />
    </Screen>
  );
}
