import { createInvite, currentInvite, withdrawInvites } from '@topoff/core/api/links';
import { CONSENT_AGE } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { NewCodeSheet } from '../../components/links/NewCodeSheet';
import { Loading } from '../../components/Loading';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { errorText } from '../../i18n/errorText';
import { useUser } from '../../state/useAccount';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { InviteSection } from './InviteSection';
import { useNeedsConsent } from './useNeedsConsent';

const AUDIENCES = {
  athlete: 'athlete',
  parent: 'parent',
  coach: 'staff',
  dietitian: 'staff',
} as const;

/** The user's personal code. Once somebody has used it, the next one takes its place. */
export function MyCodeSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useUser();
  const audience = useNeedsConsent(user.id) ? 'child' : AUDIENCES[user.role];
  const { data: invite, error, refetch } = useApiQuery(currentInvite);
  const making = useApiMutation(createInvite);
  const withdrawal = useApiMutation(withdrawInvites);
  const renewal = useSheet();

  async function makeAnother() {
    await making.run();
    renewal.props.onClose();
  }

  async function replace() {
    await withdrawal.run();
    renewal.props.onClose();
    toast.show(t('links.code.withdrawn'));
  }

  if (invite) {
    return (
      <>
        <InviteSection
          invite={invite}
          label={t('links.code.mine')}
          message={t(`links.code.audience.${audience}`, { age: CONSENT_AGE })}
          invitation={t('links.code.invitation', { name: user.displayName })}
          onRenew={renewal.open}
        />
        <NewCodeSheet {...renewal.props} onAnother={makeAnother} onReplace={replace} />
      </>
    );
  }
  return error ? (
    <Banner
      tone="warning"
      title={t('links.code.unavailable')}
      message={errorText(error)}
      action={{ label: t('common.tryAgain'), onPress: refetch }}
    />
  ) : (
    <Loading heights={[240]} />
  );
}
