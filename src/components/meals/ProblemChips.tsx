import type { Problem } from '@topoff/core/food/restrictions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { problemText } from './wording';

export function ProblemChips({ problems }: { problems: readonly Problem[] }) {
  if (problems.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {problems.map(problem => (
        <Chip
          key={problemText(problem)}
          label={problemText(problem)}
          icon={TriangleAlert}
          color={problem.kind === 'allergen' ? 'danger' : 'warning'}
        />
      ))}
    </Row>
  );
}
