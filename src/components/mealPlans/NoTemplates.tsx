import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoTemplates({ onBuild }: { onBuild(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('mealPlans.templates.empty')}
      message={t('mealPlans.templates.emptyHint')}
      action={{ label: t('mealPlans.templates.first'), onPress: onBuild }}
    />
  );
}
