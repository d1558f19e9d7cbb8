import { getRoster } from '@topoff/core/api/roster';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useSheet } from '../../components/useSheet';
import type { TabProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { useHeldAthletes } from '../../state/useAthlete';
import { colors, size } from '../../theme/tokens';
import { AthletePane } from '../athlete/AthletePane';
import { EnterCodeSheet } from '../links/EnterCodeSheet';
import { useAccessPrompt } from '../links/useAccessPrompt';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';
import { EmptyRosterSection } from './EmptyRosterSection';
import { FamilySection } from './FamilySection';
import { StaffRosterPane } from './StaffRosterPane';

export function RosterScreen({ navigation }: TabProps<'Roster'>) {
  const { t } = useTranslation();
  const isParent = useUser().role === 'parent';
  const roster = useApiQuery(getRoster);
  const children = useHeldAthletes();
  const rows = roster.data?.items ?? [];
  const hasAnyone = rows.length + children.length > 0;
  const sideBySide = useWindowDimensions().width >= size.tablet && hasAnyone;

  const access = useAccessPrompt();
  const codeEntry = useSheet();
  const [chosenId, setChosenId] = useState<string>();
  const openId = sideBySide ? (chosenId ?? children[0]?.userId) : undefined;
  const close = useCallback(() => setChosenId(undefined), []);
  const open = useCallback(
    (athleteId: string) =>
      sideBySide ? setChosenId(athleteId) : navigation.navigate('AthleteView', { athleteId }),
    [sideBySide, navigation],
  );
  const add = { label: t('roster.add'), onPress: () => navigation.navigate('Links') };
  const eyebrow = isParent ? t('roster.family.eyebrow') : t('roster.eyebrow');

  return (
    <Row gap="none" align="stretch" grow>
      <View style={sideBySide ? styles.side : styles.whole}>
        {!isParent && hasAnyone && roster.data ? (
          <StaffRosterPane roster={roster.data} openId={openId} onOpen={open} add={add} />
        ) : (
          <Screen
            header={<TabHeader eyebrow={eyebrow} title={t('roster.title')} add={add} />}
            refreshControl={<PullToRefresh />}
          >
            <SyncNotices />
            {access.prompt}
            {hasAnyone ? (
              <FamilySection athletes={children} rows={rows} openId={openId} onOpen={open} />
            ) : (
              <Loaded from={roster}>
                {() => <EmptyRosterSection isParent={isParent} onEnterCode={codeEntry.open} />}
              </Loaded>
            )}
          </Screen>
        )}
      </View>
      {openId && <AthletePane key={openId} athleteId={openId} onLeave={close} beside />}
      {sideBySide && !openId && (
        <Stack grow justify="center">
          <EmptyState
            icon={UserRound}
            title={t('roster.choose.title')}
            message={t('roster.choose.message')}
          />
        </Stack>
      )}
      {access.sheet}
      <EnterCodeSheet {...codeEntry.props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  side: { width: size.tablet / 2, borderRightWidth: 1, borderRightColor: colors.borderStrong },
});
