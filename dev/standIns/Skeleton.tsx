import type { SkeletonProps } from '../../src/services/adapters/ui';

export function Skeleton({ heights }: SkeletonProps) {
  return (
    <div className="system-skeleton">
      {heights.map((height, index) => (
        <div key={index} style={{ height }} />
      ))}
    </div>
  );
}
