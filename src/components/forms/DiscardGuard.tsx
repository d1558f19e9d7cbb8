import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before a screen with unsaved changes is left, by button, swipe or Android's Back. */
export function DiscardGuard({ dirty }: { dirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const [confirmed, setConfirmed] = useState<NavigationAction>();
  usePreventRemove(dirty, ({ data }) => setHeld(data.action));

  // A save can ask to leave before the render that marks its form as clean.
  useEffect(() => {
    if (held && !dirty) navigation.dispatch(held);
  }, [held, dirty, navigation]);

  return (
    <ConfirmSheet
      danger
      visible={dirty && !!held}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => setConfirmed(held)}
      onClosed={() => confirmed && navigation.dispatch(confirmed)}
      onClose={() => setHeld(undefined)}
    />
  );
}
