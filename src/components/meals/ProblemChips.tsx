import type { Problem } from '@topoff/core/food/restrictions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { problemText } from './wording';

export function ProblemChips({ problems }: { problems: readonly Problem[] }) {
  if (problems.length === 0) return null;
  const distinct = new Map(problems.map(problem => [problemText(problem), problem]));
  return (
    <Row gap="xs" wrap>
      {[...distinct].map(([label, problem]) => (
        <Chip
          key={label}
          label={label}
          icon={TriangleAlert}
          color={problem.kind === 'allergen' ? 'danger' : 'warning'}
        />
      ))}
    </Row>
  );
}
