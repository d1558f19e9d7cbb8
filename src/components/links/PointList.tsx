import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconShape } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  title?: string;
  points: readonly string[];
  icon: IconShape;
  color?: ColorName;
}

export function PointList({ title, points, icon, color = 'secondary' }: Props) {
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      ) : null}
      {points.map(point => (
        <Row key={point} align="flex-start">
          <View style={styles.marker}>
            <Icon icon={icon} color={color} size={16} bold />
          </View>
          <Text color="soft" grow>
            {point}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ marker: { paddingTop: 3 } });
