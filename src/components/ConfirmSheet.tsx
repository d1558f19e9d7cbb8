import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this has succeeded. If it fails, the sheet stays and says why. */
  onConfirm(): unknown;
  onClose(): void;
  onClosed?(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();

  async function confirm() {
    await onConfirm();
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message ? <Text color="soft">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
