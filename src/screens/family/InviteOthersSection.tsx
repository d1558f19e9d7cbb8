import { createChildInvite, withdrawChildInvites } from '@topoff/core/api/links';
import type { Invite } from '@topoff/core/schemas/link';
import type { Athlete } from '@topoff/core/schemas/profile';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { roleIcons } from '../../components/icons/roleIcons';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApi } from '../../state/useApi';
import { EnterCodeSheet } from '../links/EnterCodeSheet';
import { InviteSection } from '../links/InviteSection';

type Invitee = 'parent' | 'staff';

export function InviteOthersSection({ child }: { child: Athlete }) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const codeEntry = useSheet();
  const { subject: made, ...sheet } = useSheet<{ invitee: Invitee; invite: Invite }>();
  const { userId: id, displayName: name } = child;

  async function makeCode(invitee: Invitee) {
    const invite = await api(createChildInvite, { params: { id }, body: { invitee } });
    sheet.open({ invitee, invite });
  }

  async function withdrawCodes() {
    await api(withdrawChildInvites, { params: { id } });
    toast.show(t('links.code.withdrawn'));
  }

  return (
    <>
      <RowGroup label={t('family.invite.label')}>
        <SettingsRow icon={KeyRound} title={t('family.invite.enter')} onPress={codeEntry.open} />
        <SettingsRow
          {...roleIcons.coach}
          title={t('family.invite.staff.title')}
          onPress={() => makeCode('staff')}
        />
        <SettingsRow
          {...roleIcons.parent}
          title={t('family.invite.parent.title')}
          onPress={() => makeCode('parent')}
        />
        <SettingsRow
          icon={ShieldX}
          color="warning"
          title={t('family.invite.withdraw.title')}
          subtitle={t('family.invite.withdraw.hint')}
          onPress={withdrawCodes}
        />
      </RowGroup>
      <EnterCodeSheet {...codeEntry.props} childId={id} />
      {made && (
        <Sheet {...sheet.props} title={t(`family.invite.${made.invitee}.title`)}>
          <InviteSection
            invite={made.invite}
            label={t('family.invite.code')}
            message={t(`family.invite.${made.invitee}.message`)}
            invitation={t('family.invite.invitation', { name })}
          />
          <Text color="soft">{t(`family.invite.${made.invitee}.gives`, { name })}</Text>
        </Sheet>
      )}
    </>
  );
}
