import type { PetSummary } from '@pet-social/domain';
import { Skeleton, spacing, useLargeText } from '@pet-social/kit';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { PetTile } from './pet-tile';

type PetGridProps = Pick<ComponentProps<typeof PagedList<PetSummary>>, 'list' | 'empty' | 'header'>;

/** A paged grid of pet tiles. Put it in a `ScreenFrame`. */
export function PetGrid(props: PetGridProps): ReactElement {
  const usualColumns = useWindowDimensions().width < spacing.column ? 2 : 3;
  const columns = useLargeText() ? usualColumns - 1 : usualColumns;
  const skeleton = (
    <View className="flex-row gap-3">
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} className="flex-1">
          <Skeleton count={2} className="aspect-[2/3]" />
        </View>
      ))}
    </View>
  );
  return <PagedList columns={columns} skeleton={skeleton} renderItem={(pet) => <PetTile pet={pet} />} {...props} />;
}
