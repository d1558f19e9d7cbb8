import { ROLES, type Role } from '@topoff/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/tokens';
import { Card } from '../Card';
import { CheckMark } from '../CheckMark';
import { IconTile } from '../icons/IconTile';
import { roleIcons } from '../icons/roleIcons';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';

interface Props {
  value: Role | undefined;
  onChange(role: Role): void;
}

export function RoleCards({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Stack role="radiogroup" aria-label={t('auth.roleTitle')}>
      {ROLES.map(role => (
        <Tappable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
        >
          <Card style={role === value && styles.chosen}>
            <Row gap="md">
              <IconTile {...roleIcons[role]} size={44} />
              <RowText title={t(`common.roles.${role}`)} subtitle={t(`auth.roles.${role}`)} />
              <CheckMark round checked={role === value} />
            </Row>
          </Card>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ chosen: { borderColor: colors.mint } });
