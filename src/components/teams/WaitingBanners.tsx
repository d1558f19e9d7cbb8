import type { Team } from '@topoff/core/schemas/team';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

interface Props {
  team: Team;
  onRemoveHidden?(): void;
}

/** Counts the athletes who can't be named yet. */
export function WaitingBanners({ team: { hiddenCount, joiningCount }, onRemoveHidden }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {hiddenCount > 0 && (
        <Banner
          icon={EyeOff}
          message={t('teams.members.hidden', { count: hiddenCount })}
          action={
            onRemoveHidden && { label: t('teams.members.removeHidden'), onPress: onRemoveHidden }
          }
        />
      )}
      {joiningCount > 0 && (
        <Banner icon={Hourglass} message={t('teams.members.joining', { count: joiningCount })} />
      )}
    </>
  );
}
