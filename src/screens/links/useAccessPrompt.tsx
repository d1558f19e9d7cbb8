import { listLinks } from '@topoff/core/api/links';
import { isStaff } from '@topoff/core/permissions';
import type { LinkView } from '@topoff/core/schemas/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { requestNames } from '../../components/links/wording';
import { useSheet } from '../../components/useSheet';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { RequestSheet } from './RequestSheet';

/**
 * The first request that waits for this user's yes, about one athlete or any. The sheet comes
 * apart from the prompt, since it is still sliding away when the last request has gone.
 */
export function useAccessPrompt(athleteId?: string) {
  const { t } = useTranslation();
  const user = useUser();
  const enabled = !isStaff(user.role);
  const requests = useApiQuery(listLinks, undefined, { enabled }).data?.requests ?? [];
  const review = useSheet<LinkView>();
  const [first, ...others] = requests.filter(
    link => link.canApprove && link.athleteId === (athleteId ?? link.athleteId),
  );

  function titleOf(link: LinkView) {
    const names = requestNames(link);
    if (names.teams) return t('links.requests.join', names);
    return t(
      link.athleteId === user.id ? 'links.requests.follow' : 'links.requests.followChild',
      names,
    );
  }

  return {
    prompt: first && (
      <Banner
        icon={UserPlus}
        title={titleOf(first)}
        message={
          others.length > 0
            ? t('links.requests.more', { count: others.length })
            : t('links.requests.private')
        }
        action={{ label: t('links.requests.review'), onPress: () => review.open(first) }}
      />
    ),
    sheet: review.subject && <RequestSheet {...review.props} link={review.subject} />,
  };
}
