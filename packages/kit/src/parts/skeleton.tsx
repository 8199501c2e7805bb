import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SkeletonProps {
  count?: number;
  /** The size of one block, such as `h-24` or `aspect-square`. */
  className?: string;
}

export function Skeleton({ count = 1, className = 'h-20' }: SkeletonProps): ReactElement {
  return (
    <View accessible role="status" aria-label="Loading" aria-busy className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={clsx('rounded-card bg-raised', className)} />
      ))}
    </View>
  );
}
