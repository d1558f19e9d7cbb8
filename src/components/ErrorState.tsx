import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n/errorText';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  title?: string;
  onRetry?(): unknown;
}

export function ErrorState({ error, title, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      color="danger"
      title={title ?? t('common.errorTitle')}
      message={errorText(error)}
      action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
