import type { DayKind } from '@topoff/core/schemas/day';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { LeadCard } from '../LeadCard';
import { Stack } from '../Stack';

interface Props {
  kind: DayKind;
  message: string;
  onSuggest(): void;
  /** Buttons for other ways to start. */
  children?: ReactNode;
}

/** Fills an empty day in one tap. */
export function StartCard({ kind, message, onSuggest, children }: Props) {
  const { t } = useTranslation();
  return (
    <LeadCard
      eyebrow={t(`mealPlans.kinds.${kind}`)}
      title={t('mealPlans.day.start')}
      message={message}
    >
      <Stack gap="sm">
        <Button pill icon={Sparkles} label={t('mealPlans.editor.suggest')} onPress={onSuggest} />
        {children}
      </Stack>
    </LeadCard>
  );
}
