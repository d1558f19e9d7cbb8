import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon, type IconShape } from '../icons/Icon';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { TapArea } from '../TapArea';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PaceBars } from './PaceBars';
import { PaceKey } from './PaceKey';
import { ReasonLines } from './ReasonLines';
import type { Standing } from './wording';

export interface ComingUp {
  icon: IconShape;
  what: string;
  when: string;
}

interface Props {
  name: string;
  about: string;
  standing: Standing;
  lastLog: string | undefined;
  comingUp: readonly ComingUp[];
  /** Open beside the list. */
  highlighted: boolean;
  onOpen(): void;
  /** A button. */
  children?: ReactNode;
}

export function ChildCard({
  name,
  about,
  standing,
  lastLog,
  comingUp,
  highlighted,
  onOpen,
  children,
}: Props) {
  // A thumb can tap anywhere. A screen reader gets each fact by itself, and the name as the button.
  return (
    <TapArea onPress={onOpen}>
      <Card style={highlighted && styles.highlighted} testID="child-card">
        <Tappable aria-label={`${name}. ${about}`} onPress={onOpen}>
          <Row gap="md">
            <Avatar name={name} size={48} />
            <Stack gap="none" grow>
              <Text variant="subheading">{name}</Text>
              <Text variant="caption" color="secondary">
                {about}
              </Text>
            </Stack>
            <Icon icon={ChevronRight} color="secondary" size={18} />
          </Row>
        </Tappable>
        <ReasonLines reassure attention={standing.attention} />
        <PaceBars roomy standing={standing} />
        <Row justify="space-between" wrap lineGap="none">
          <PaceKey />
          <Text variant="small" color="secondary" capped>
            {lastLog}
          </Text>
        </Row>
        {comingUp.length > 0 && <Divider />}
        {comingUp.map(({ icon, what, when }) => (
          <Row key={what + when} gap="md" accessible>
            <Icon icon={icon} color="mint" size={18} />
            <RowText title={what} value={when} />
          </Row>
        ))}
        {children}
      </Card>
    </TapArea>
  );
}

const styles = StyleSheet.create({ highlighted: { borderColor: colors.mint } });
