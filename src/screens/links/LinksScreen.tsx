import { listLinks } from '@topoff/core/api/links';
import { isStaff } from '@topoff/core/permissions';
import type { Access } from '@topoff/core/schemas/link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSheet } from '../../components/useSheet';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { useAthlete } from '../../state/useAthlete';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../sync/PullToRefresh';
import { AthleteLinksSection } from './AthleteLinksSection';
import { EnterCodeSheet } from './EnterCodeSheet';
import { ParentLinksSection } from './ParentLinksSection';
import { StaffLinksSection } from './StaffLinksSection';
import { useLinkSheets } from './useLinkSheets';

const SKELETON = [240, 64, 64];

export function LinksScreen({ navigation }: ScreenProps<'Links'>) {
  const { t } = useTranslation();
  const { id, role } = useUser();
  const athlete = useAthlete(id).data;
  const links = useApiQuery(listLinks);
  const { sheets, ...openers } = useLinkSheets();
  const codeEntry = useSheet();

  function sectionFor(access: Access) {
    if (athlete) return <AthleteLinksSection athlete={athlete} access={access} {...openers} />;
    const Section = isStaff(role) ? StaffLinksSection : ParentLinksSection;
    return <Section access={access} {...openers} />;
  }

  return (
    <Screen
      scroll={!isStaff(role) || !links.data}
      refreshControl={<PullToRefresh />}
      header={<StackHeader title={t('links.title')} onBack={navigation.goBack} />}
      footer={
        athlete?.status !== 'pending_guardian' && (
          <Button
            variant="secondary"
            icon={KeyRound}
            label={t('links.enter.action')}
            onPress={codeEntry.open}
          />
        )
      }
    >
      <OfflineBanner />
      <Loaded from={links} heights={SKELETON}>
        {sectionFor}
      </Loaded>
      {sheets}
      <EnterCodeSheet {...codeEntry.props} />
    </Screen>
  );
}
