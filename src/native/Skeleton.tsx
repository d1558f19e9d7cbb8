import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../services/adapters/ui';
import { colors, radius, space } from '../theme/tokens';

const SHIMMER_MS = 1200;

export function Skeleton({ heights }: SkeletonProps) {
  const still = useReducedMotion();
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.card}
      highlightColor={colors.raised}
      borderRadius={radius.card}
      speed={still ? 0 : SHIMMER_MS}
    >
      <SkeletonPlaceholder.Item gap={space.md}>
        {heights.map((height, index) => (
          <SkeletonPlaceholder.Item key={index} height={height} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}
