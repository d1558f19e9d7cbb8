import { CONSENT_AGE } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '../../components/LeadCard';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { firstName } from '../../i18n/firstName';
import type { ScreenProps } from '../../navigation/params';
import { hasCode } from '../../services/api/failures';
import { useAthlete } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { AthleteHeader } from '../athlete/AthleteHeader';
import { LinkEndedNotice } from '../athlete/LinkEndedNotice';
import { useLinkSheets } from '../links/useLinkSheets';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ChildProfileSection } from './ChildProfileSection';
import { GuardianSection } from './GuardianSection';
import { OwnLinkSection } from './OwnLinkSection';
import { useChildAccount } from './useChildAccount';

export function ChildScreen({ navigation, route }: ScreenProps<'Child'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const profile = useAthlete(athleteId);
  const isGuardian = usePermissions({ athleteId }).can('actAsGuardian');
  const leaveIfGone = () => !profile.data && navigation.popToTop();
  const { sheets: linkSheets, ...openers } = useLinkSheets(leaveIfGone);
  const account = useChildAccount(athleteId, leaveIfGone);
  const standing = isGuardian ? 'guardian' : 'follower';

  return (
    <>
      {hasCode(profile.error, 'no_link') ? (
        <LinkEndedNotice onLeave={navigation.popToTop} />
      ) : (
        <Screen header={<AthleteHeader athleteId={athleteId} title={t('family.child.title')} />}>
          <OfflineBanner />
          <Loaded from={profile}>
            {child => (
              <>
                <LeadCard
                  eyebrow={t(child.managed ? 'family.child.managed' : 'family.child.signsIn')}
                  title={t(`family.child.${standing}.title`)}
                  message={t(`family.child.${standing}.message`, {
                    name: firstName(child.displayName),
                    age: CONSENT_AGE,
                  })}
                />
                {isGuardian ? (
                  <GuardianSection
                    child={child}
                    {...openers}
                    onHandOver={() => account.askToHandOver(child.displayName)}
                    onDelete={() => account.askToDelete(child.displayName)}
                  />
                ) : (
                  <>
                    <ChildProfileSection child={child} />
                    <OwnLinkSection athleteId={athleteId} openLink={openers.openLink} />
                  </>
                )}
              </>
            )}
          </Loaded>
        </Screen>
      )}
      {linkSheets}
      {account.sheets}
    </>
  );
}
