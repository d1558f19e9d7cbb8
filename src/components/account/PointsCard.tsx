import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

export function PointsCard({ title, points }: { title: string; points: readonly string[] }) {
  return (
    <Card label={title}>
      {points.map(point => (
        <Row key={point} align="flex-start">
          <Text aria-hidden color="mint">
            •
          </Text>
          <Text color="soft" grow>
            {point}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
