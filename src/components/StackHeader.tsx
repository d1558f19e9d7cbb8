import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onBack?(): void;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, onBack, action }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} variant="raised" label={t('common.back')} onPress={onBack} />
      )}
      <Stack gap="none" grow>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="soft" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.target + 2 * space.md, paddingVertical: space.md },
});
