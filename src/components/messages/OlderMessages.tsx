import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

/** Mounts the next page, and so fetches it, only when asked to. */
export function OlderMessages({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  if (asked) return children;
  return <Button variant="secondary" label={t('messages.older')} onPress={() => setAsked(true)} />;
}
