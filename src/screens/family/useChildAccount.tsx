import { deleteChild, handOverChild } from '@topoff/core/api/children';
import type { HandOver } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { PasswordSheet } from '../../components/account/PasswordSheet';
import { HandOverSheet } from '../../components/family/HandOverSheet';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApiMutation } from '../../state/useApi';
import { useSendAll } from '../../state/useSendAll';
import { useNeedsConsent } from '../links/useNeedsConsent';

/** Handing over and deleting. Each takes away the row that began it, so the sheets come apart. */
export function useChildAccount(athleteId: string, onDeleteClosed: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const sendAll = useSendAll();
  const staysGuardian = useNeedsConsent(athleteId);
  const handing = useApiMutation(handOverChild);
  const deleting = useApiMutation(deleteChild);
  const handOverSheet = useSheet<string>();
  const deleteSheet = useSheet<string>();
  const params = { id: athleteId };

  async function handOver(body: HandOver) {
    // Afterward the server takes no more logs from a parent, so none may still be waiting.
    await sendAll();
    await handing.run({ params, body });
    toast.show(t('family.handOver.done'));
  }

  async function erase(password: string) {
    await deleting.run({ params, body: { password } });
    toast.show(t('family.delete.done'));
  }

  const sheets = (
    <>
      {handOverSheet.subject !== undefined && (
        <HandOverSheet
          key={handOverSheet.key}
          {...handOverSheet.props}
          name={handOverSheet.subject}
          staysGuardian={staysGuardian}
          onHandOver={handOver}
        />
      )}
      {deleteSheet.subject !== undefined && (
        <PasswordSheet
          {...deleteSheet.props}
          title={t('family.delete.title', { name: deleteSheet.subject })}
          message={t('family.delete.message')}
          confirmLabel={t('account.delete.confirm')}
          onConfirm={erase}
          onClosed={onDeleteClosed}
        />
      )}
    </>
  );
  return { askToHandOver: handOverSheet.open, askToDelete: deleteSheet.open, sheets };
}
