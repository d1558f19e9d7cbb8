import type { DayKind } from '@topoff/core/schemas/day';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import { size, space } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../icons/Icon';
import { Row } from '../Row';
import { TapArea } from '../TapArea';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  kind: DayKind;
  onOpenProgress?(): void;
  /** The rings or the plate. */
  children: ReactNode;
}

function ProgressLink({ onPress }: { onPress(): void }) {
  return (
    <Tappable onPress={onPress} style={styles.link}>
      <Row gap="none">
        <Text variant="captionStrong" color="mint">
          {t('today.targets.progress')}
        </Text>
        <Icon icon={ChevronRight} color="mint" size={16} />
      </Row>
    </Tappable>
  );
}

export function TargetsCard({ kind, onOpenProgress, children }: Props) {
  const link = useMemo(
    () => onOpenProgress && <ProgressLink onPress={onOpenProgress} />,
    [onOpenProgress],
  );
  return (
    <TapArea onPress={onOpenProgress}>
      <Card label={t(`today.kinds.${kind}`)} action={link}>
        {children}
      </Card>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginVertical: (space.xl - size.target) / 2 },
});
