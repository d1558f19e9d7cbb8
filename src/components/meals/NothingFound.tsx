import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { TagPills } from './TagPills';

interface Props {
  tags: readonly string[];
  onSearch(query: string): void;
}

export function NothingFound(props: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('meals.search.nothing')}
      message={t('meals.search.tryTags')}
    >
      <TagPills centered {...props} />
    </EmptyState>
  );
}
