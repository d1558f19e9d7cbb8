import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';

/** Says that the link has ended and leaves, once no other screen lies on top. */
export function LinkEndedNotice({ onLeave }: { onLeave(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const focused = useIsFocused();
  const leave = useEffectEvent(() => {
    toast.show(t('roster.athlete.unlinked'));
    onLeave();
  });
  useEffect(() => {
    if (focused) leave();
  }, [focused]);
  return null;
}
