import Dot from 'lucide-react-native/icons/dot';
import { Card } from '../Card';
import { PointList } from '../links/PointList';

export function PointsCard({ title, points }: { title: string; points: readonly string[] }) {
  return (
    <Card label={title}>
      <PointList points={points} icon={Dot} color="mint" />
    </Card>
  );
}
